.tree {
  display: flex;
  flex: 1 0 132px;
  flex-direction: column;
  min-height: 0;
  & ul {
    flex: 1 1 0;
    overflow-y: auto;
    scrollbar-width: thin;
  }
  & p {
    margin-inline: 10px;
  }
}
.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 -5px -6px 10px;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}
.row {
  display: flex;
  justify-content: end;
  height: 44px;
  border-radius: var(--radius-field);
  &:hover,
  &:has([aria-current='true']) {
    background: var(--color-hover);
  }
  &[data-drop-target] {
    background: var(--color-accent-soft);
    outline: 2px dashed var(--color-accent);
    outline-offset: -2px;
  }
}
.toggle {
  width: 30px;
  border-radius: 8px;
  outline-offset: -2px;
  color: var(--color-text-secondary);
  text-align: center;
}
.link {
  display: flex;
  align-items: center;
  gap: 8px;
  width: calc(100% - 30px);
  padding-right: 10px;
  border-radius: 8px;
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
  &[aria-current='true'] {
    font-weight: 600;
  }
  & > :first-child {
    margin-right: -8px;
  }
}
.count {
  flex: none;
  margin-left: auto;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.placeholder {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 44px;
  padding-left: 30px;

  & span {
    height: 10px;
    border-radius: 6px;
    background: var(--color-fill);
  }

  & span:first-child {
    width: 26px;
    height: 26px;
  }
}

@media (pointer: coarse), (width < 600px) {
  .toggle {
    width: 44px;
  }

  .link {
    width: calc(100% - 44px);
  }
}
