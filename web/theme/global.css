@layer base {
  *,
  *::before,
  *::after {
    box-sizing: border-box;
  }
  :root {
    --shadow-overlay:
      0 12px 40px rgb(0 0 0 / 22%),
      0 0 0 1px color-mix(in srgb, var(--color-outline) 40%, transparent);
    --color-hover: color-mix(in srgb, var(--color-text) 6%, transparent);
    accent-color: var(--color-accent);
    scrollbar-color: var(--color-connector) transparent;
  }
  body {
    margin: 0;
    background: var(--color-background);
    color: var(--color-text);
    font:
      400 0.875rem/1.43 'Inter Variable',
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-font-smoothing: antialiased;
  }
  h1,
  h2,
  h3,
  p,
  dl,
  dd,
  ul,
  ol,
  fieldset,
  legend,
  figure {
    margin: 0;
    padding: 0;
  }
  ul,
  ol {
    list-style: none;
  }
  fieldset {
    min-width: 0;
    border: 0;
  }
  button,
  input,
  select,
  textarea {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }
  button {
    cursor: pointer;
    text-align: start;
  }
  a {
    color: var(--color-accent);
    text-decoration: none;
  }
  p a,
  a:hover {
    text-decoration: underline;
  }
  kbd {
    padding: 0 5px;
    border: 1px solid var(--color-connector);
    border-radius: 5px;
    font: inherit;
  }

  ::placeholder {
    color: var(--color-text-secondary);
    opacity: 1;
  }
  :focus-visible,
  [data-focus-visible] {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }
  [tabindex='-1']:focus:not([data-focus-visible], a, input) {
    outline: none;
  }
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
