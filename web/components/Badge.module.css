.badge {
  display: inline-block;
  flex: none;
  padding: 3px 8px;
  border-radius: var(--radius-chip);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
  white-space: nowrap;
}
.danger {
  background: var(--color-danger-soft);
  color: var(--color-danger);
}
.warning {
  background: var(--color-warning-soft);
  color: var(--color-warning);
}
.accent {
  background: var(--color-accent-soft);
  color: var(--color-accent);
}
