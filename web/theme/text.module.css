.secondary {
  color: var(--color-text-secondary);
}
.caption {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}
.danger {
  color: var(--color-danger);
  font-weight: 600;
}
.truncated {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.multiline {
  white-space: pre-wrap;
}
