.list {
  height: min(400px, 45dvh);
  margin-inline: -8px;
  overflow-y: auto;
  outline: none;
}
.option {
  display: flex;
  align-items: center;
  height: 52px;
  padding: 0 10px 0 8px;
  border-radius: var(--radius-field);
  outline-offset: -2px;
  cursor: pointer;
  &[data-hovered],
  &[data-focus-visible] {
    background: var(--color-hover);
  }
  & > svg {
    color: var(--color-accent);
  }
}
.text {
  display: grid;
  flex: 1;
  margin-inline: 10px;
  font-weight: 500;
  & > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  & [slot='description'] {
    color: var(--color-text-secondary);
    font-size: 0.8125rem;
    font-weight: 400;
  }
}
.empty {
  padding: 32px 16px;
  color: var(--color-text-secondary);
  text-align: center;
}
