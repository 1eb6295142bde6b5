.detail {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.heading {
  & h2 {
    font-size: 1.625rem;
    line-height: 1.23;
  }
  & p {
    white-space: pre-line;
  }
  & p + * {
    margin-top: 6px;
  }
}
.breadcrumb {
  display: flex;
  flex-wrap: wrap;
  margin-top: -2px;
  font-size: 0.8125rem;
  font-weight: 500;
  & li {
    display: flex;
    align-items: center;
  }
  & a {
    padding-block: 3px;
  }
  & svg {
    margin-inline: 3px;
    color: var(--color-text-secondary);
  }
}
.actions {
  display: grid;
  grid-template-columns: 1fr 1fr auto;
  gap: 8px;
}
.fact {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 7px;
  border-top: 1px solid var(--color-separator);
  & dt {
    flex: none;
    max-width: 50%;
    color: var(--color-text-secondary);
  }
  & dd {
    text-align: right;
  }
  & svg {
    margin: -2px 3px 0 0;
    color: var(--color-accent);
  }
}
.sectionHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
  & h3 {
    font-size: 1rem;
  }
  & button {
    margin-block: -4px;
  }
}
.row {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 10px;
  min-width: 0;
  min-height: 52px;
  margin-inline: -8px;
  padding: 4px 8px;
  border-radius: var(--radius-field);
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;
  &:hover {
    background: var(--color-hover);
  }
}
.rowText {
  display: grid;
  flex: 1;
  font-weight: 500;
  & > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  & > :nth-child(2) {
    color: var(--color-text-secondary);
    font-size: 0.8125rem;
    font-weight: 400;
  }
}
.file {
  display: flex;
  align-items: center;
  gap: 8px;
  & > button:last-child {
    margin-right: -10px;
    color: var(--color-text-secondary);
  }
}
.fileIcon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 9px;
  background: var(--orange-tile);
  color: var(--orange-glyph);
}
.map {
  margin-bottom: 8px;
  overflow: hidden;
  border-radius: var(--radius-field);
  & img {
    display: block;
  }
}
.differences {
  margin-top: 8px;
  padding: 0 10px;
  border-radius: var(--radius-thumbnail);
  background: var(--color-surface);
  color: var(--color-text);
  & label {
    padding-block: 8px;
  }
}
.editText {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 8;
}

@media (pointer: coarse), (width < 600px) {
  .breadcrumb {
    margin-block: -10px -8px;

    & a {
      position: relative;
      padding-block: 13px;
    }

    & a::after {
      content: '';
      position: absolute;
      inset: 0 -6px;
    }
  }
}
