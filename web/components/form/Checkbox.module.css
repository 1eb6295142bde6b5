.checkbox {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  border-radius: 8px;
  cursor: pointer;
  & > svg {
    color: var(--color-outline);
  }
  &:is([data-selected], [data-indeterminate]) > svg {
    color: var(--color-accent);
  }
}
