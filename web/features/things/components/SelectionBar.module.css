.bar {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  margin-top: auto;
  padding: 6px;
  border-radius: var(--radius-group);
  background: var(--color-text);
  color: var(--color-background);
  & button {
    outline-color: currentColor;
    outline-offset: -2px;
  }
}
.summary {
  composes: truncated from '../../../theme/text.module.css';
  flex: 1 1 100px;
  width: 0;
  padding-left: 14px;
  color: color-mix(in srgb, var(--color-background) 72%, var(--color-text));
  & strong {
    margin-right: 8px;
    color: var(--color-background);
    font-weight: 600;
  }
}
.actions {
  display: flex;
  flex-wrap: wrap;
  & button {
    padding-inline: 11px;
  }
}
/* The bar inverts the scheme, so its danger colour mixes toward the bar's text. */
.delete {
  color: color-mix(in oklch, var(--color-danger) 45%, var(--color-background));
}
@container page (width < 760px) {
  .actions {
    order: 1;
    width: 100%;
    & button {
      flex: 1;
      flex-direction: column;
      gap: 2px;
      padding: 4px 0;
      font-size: 0.75rem;
      white-space: nowrap;
    }
  }
}
