.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.label {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}
.input {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-field);
  background: var(--color-surface);
  outline-offset: -1px;
  resize: vertical;
  &[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}
input.input,
select.input {
  height: 44px;
}
textarea.input {
  max-height: 320px;
}
.select {
  position: relative;
  & select {
    padding-right: 32px;
    appearance: none;
    text-overflow: ellipsis;
  }
  & svg {
    position: absolute;
    top: 13px;
    right: 10px;
    color: var(--color-text-secondary);
    pointer-events: none;
  }
}
.error {
  color: var(--color-danger);
  font-size: 0.8125rem;
  white-space: pre-line;
}
.row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 16px 12px;
  align-items: start;
}
/* iOS zooms in on a focused field whose text is smaller. */
@media (pointer: coarse) {
  .input {
    font-size: 1rem;
  }
}
