.name {
  display: flex;
  align-items: center;
  gap: 5px;
  color: var(--color-text-secondary);
  font-weight: 500;
}
.link {
  composes: truncated from '../../../theme/text.module.css';
  outline: none;
  color: var(--color-text);
  text-decoration: none;
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
.conflict {
  display: flex;
  color: var(--color-warning);
}
.checkbox {
  position: relative;
  z-index: 1;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  color: var(--color-outline);
  & input {
    position: absolute;
    inset: 0;
    margin: 0;
    border-radius: 10px;
    outline-offset: -6px;
    appearance: none;
    width: 100%;
    height: 100%;
    cursor: pointer;
  }
  &:has(:checked) {
    color: var(--color-accent);
  }
}
/* The text on both sides of the match is truncated before the match is. */
.snippet {
  composes: caption from '../../../theme/text.module.css';
  display: flex;
  white-space: pre;

  & > * {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  /* Puts the ellipsis at the start. */
  & > :first-child {
    direction: rtl;
  }

  /* A left-to-right mark keeps a trailing space beside the match. */
  & bdi::after {
    content: '\200e';
  }

  & > :last-child {
    flex: 1 0 5ch;
  }
}

.match {
  flex: none;
  max-width: 70%;
  border-radius: 3px;
  background: var(--color-warning-soft);
  color: var(--color-text);
  font-weight: 600;
}
