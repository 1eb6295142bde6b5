.page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px;
  background: var(--color-background);
}
.card {
  width: 100%;
  max-width: 440px;
  padding: clamp(20px, 6vw, 36px);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
}
.links {
  display: flex;
  gap: 8px;
  & a {
    padding: 12px;
    color: var(--color-text-secondary);
  }
}
