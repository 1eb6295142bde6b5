.sidebar {
  contain: strict;
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 26px 12px 12px;
  overflow-y: auto;
}
.logo {
  margin: 0 8px 12px;
}
.link {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 44px;
  padding: 0 10px;
  border-radius: var(--radius-field);
  outline-offset: -2px;
  color: var(--color-text-secondary);
  font-weight: 500;
  text-decoration: none;
  &:hover {
    background: var(--color-hover);
  }
  &[aria-current] {
    background: var(--color-accent-soft);
    color: var(--color-accent);
    font-weight: 600;
  }
}
.label {
  flex: 1;
  margin-left: 4px;
  color: var(--color-text);
  white-space: nowrap;
  [aria-current] > & {
    color: inherit;
  }
}
.count {
  font-size: 0.8125rem;
}
