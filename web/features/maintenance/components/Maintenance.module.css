.entry {
  position: relative;
  margin-left: 22px;
  padding-block: 6px 8px;
  & + & {
    border-top: 1px solid var(--color-separator);
  }
  & button:hover {
    text-decoration: underline;
  }
  /* The dot, and the dashed connector down to the next entry. */
  &::before {
    content: '';
    position: absolute;
    top: 13px;
    left: -22px;
    width: 10px;
    height: 10px;
    border: 2px solid var(--color-outline);
    border-radius: 50%;
  }
  &:first-child::before {
    border-color: var(--color-accent);
    background: var(--color-accent);
  }
  &:not(:last-child)::after {
    content: '';
    position: absolute;
    top: 29px;
    bottom: -8px;
    left: -18px;
    border-left: 2px dashed var(--color-connector);
  }
}
.entryHeader {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  & button {
    min-height: 24px;
    font-weight: 500;
  }

  /* The title's button covers the entry, except for its attachments. */
  & button::after {
    content: '';
    position: absolute;
    inset: 0;
  }
  & span {
    flex: none;
    color: var(--color-text-secondary);
  }
}
.entryFacts {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  & > span + span::before {
    content: ' · ';
  }
  & button {
    position: relative;
    min-height: 24px;
  }
  & svg {
    margin: -2px 2px 0 0;
  }
}
.notes {
  position: relative;
  display: -webkit-box;
  overflow: hidden;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  white-space: pre-line;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.delete {
  order: -1;
  margin-right: auto;
}
.due {
  min-width: 96px;
  margin-right: 8px;
  text-align: right;
}

@media (pointer: coarse), (width < 600px) {
  .entryFacts button {
    min-height: 44px;
  }
}
