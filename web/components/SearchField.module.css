.field {
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 0;
  padding-left: 12px;
  border-radius: var(--radius-field);
  background: var(--color-fill);
  color: var(--color-text-secondary);
  &:has(input:focus) {
    outline: 2px solid var(--color-accent);
    outline-offset: -2px;
  }
  &[data-empty] button {
    display: none;
  }
  & kbd {
    margin-right: 12px;
    padding-inline: 7px;
  }

  &:is(:focus-within, :not([data-empty])) kbd {
    display: none;
  }

  & input {
    flex: 1;
    width: 0;
    height: 44px;
    outline: none;
    color: var(--color-text);
  }
  & input::-webkit-search-cancel-button {
    display: none;
  }
}

@media (pointer: coarse), (width < 600px) {
  .field kbd {
    display: none;
  }

  /* iOS zooms in on a focused field whose text is smaller. */
  .field input {
    font-size: 1rem;
  }
}
