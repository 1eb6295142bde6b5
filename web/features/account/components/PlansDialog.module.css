.plans {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 12px;
}
.plan {
  padding: 16px;
  border: 2px solid var(--color-separator);
  border-radius: var(--radius-group);
  &[aria-current='true'] {
    border-color: var(--color-accent);
  }
  & h3 {
    display: flex;
    align-items: center;
    justify-content: space-between;
    font-size: 1.125rem;
  }
  & li {
    display: flex;
    justify-content: space-between;
    gap: 8px;
    margin-top: 10px;
  }
  & svg {
    color: var(--color-accent);
  }
}
