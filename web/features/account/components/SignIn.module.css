.form {
  display: flex;
  flex-direction: column;
  gap: 18px;
  & h1 {
    margin-bottom: 6px;
    font-size: 1.75rem;
    line-height: 1.2;
  }
  & p {
    color: var(--color-text-secondary);
  }
  & strong {
    color: var(--color-text);
    font-weight: 600;
  }
}
.form .code input {
  height: 56px;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}
.alternatives {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
  margin-block: -8px -12px;
}
.cover {
  position: fixed;
  z-index: 20;
  inset: 0;
  overflow-y: auto;
}

.opening {
  display: flex;
  min-height: 100dvh;
}
