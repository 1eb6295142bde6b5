.control {
  display: flex;
  flex: none;
  padding: 3px;
  border-radius: var(--radius-field);
  background: var(--color-fill);
}
.segment {
  position: relative;
  flex: 1;
  min-height: 38px;
  padding: 0 12px;
  border-radius: 9px;
  color: var(--color-text-secondary);
  font-weight: 500;
  text-align: center;
  white-space: nowrap;
  /* Extends the target to 44 pixels. */
  &::after {
    content: '';
    position: absolute;
    inset: -3px 0;
  }

  &[data-selected] {
    background: var(--color-surface-raised);
    box-shadow: 0 1px 3px rgb(0 0 0 / 16%);
    color: var(--color-text);
    font-weight: 600;
  }
}
