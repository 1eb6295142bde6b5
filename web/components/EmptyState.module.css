.state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 40px 24px;
  text-align: center;
  text-wrap: balance;
  & h2 {
    max-width: 480px;
    margin-bottom: 6px;
    font-size: 1.25rem;
  }
  & p {
    max-width: 380px;
    margin-inline: auto;
    color: var(--color-text-secondary);
  }
}
.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: var(--radius-sheet);
  background: var(--color-accent-soft);
  color: var(--color-accent);
}
.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
}
