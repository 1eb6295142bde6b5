.meter {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 5px 8px;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}
.track {
  grid-column: 1 / -1;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--color-fill);
}
.bar {
  height: 100%;
  border-radius: 3px;
  background: var(--color-accent);
}
.critical {
  background: var(--color-danger);
}
