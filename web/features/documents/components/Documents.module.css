.layout {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
}
.options {
  display: flex;
  flex: 1 1 220px;
  flex-direction: column;
  gap: 16px;
}
.preview {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
}
.page {
  position: relative;
  overflow: hidden;
  border-radius: 4px;
  background: white;
  box-shadow: 0 0 0 1px var(--color-separator);
}
.totals {
  padding: 14px 16px;
  border-radius: var(--radius-group);
  background: var(--color-accent-soft);
  & strong {
    display: block;
    color: var(--color-accent);
    font-size: 1.5rem;
  }
}
.evidence {
  & h3 {
    font-size: 0.875rem;
  }
  & > :not(h3) {
    border-bottom: 1px solid var(--color-separator);
  }
  & summary,
  & > p {
    padding: 12px 0;
  }
  & summary {
    cursor: pointer;
  }
  & summary strong {
    color: var(--color-warning);
  }
  & ul {
    max-height: 180px;
    padding: 0 0 12px 16px;
    overflow-y: auto;
  }
  & li {
    padding: 3px 0;
  }
  & button {
    margin-right: 4px;
    color: var(--color-accent);
    font-weight: 500;
  }
}
