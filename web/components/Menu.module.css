.popover {
  min-width: 200px;
  max-width: min(380px, 100vw - 24px);
  overflow: auto;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
}
.menu {
  padding: 6px;
  outline: none;
}
.item {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 4px 12px;
  border-radius: var(--radius-thumbnail);
  outline-offset: -2px;
  cursor: pointer;
  & span {
    flex: 1;
  }
  &[data-focused] {
    background: var(--color-hover);
  }
  &[data-selected] {
    color: var(--color-accent);
    font-weight: 600;
  }
  &[data-disabled] {
    cursor: default;
    opacity: 0.45;
  }
}
.destructive {
  color: var(--color-danger);
}
