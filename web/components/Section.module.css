.section {
  flex: none;
  margin-top: 8px;
  & h2 {
    margin: 0 4px 8px;
    font-size: 1rem;
  }
}
.rows {
  border-radius: var(--radius-group);
  background: var(--color-surface);
  & > * + * {
    border-top: 1px solid var(--color-separator);
  }
}
.row {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  min-height: 68px;
  padding: 12px 16px;

  &:first-child {
    border-start-start-radius: inherit;
    border-start-end-radius: inherit;
  }

  &:last-child {
    border-end-start-radius: inherit;
    border-end-end-radius: inherit;
  }

  &:has(a:hover) {
    background: var(--color-hover);
  }
}
.content {
  display: flex;
  flex: 1 1 150px;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-thumbnail);
  background: var(--color-accent-soft);
  color: var(--color-accent);
}
.text {
  flex: 1;
  min-width: 0;
}
.title {
  font-weight: 600;
  & a {
    color: inherit;
    text-decoration: none;
  }

  /* A link in the title covers its row, except for the row's buttons. */
  & a::after {
    content: '';
    position: absolute;
    z-index: 1;
    inset: 0;
  }
}
.description,
.footer {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}
.footer {
  margin: 8px 4px 0;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 8px;
  margin-left: auto;

  & button {
    z-index: 1;
  }
}
.more {
  padding: 4px 16px;
}
