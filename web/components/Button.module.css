/* The layer lets a caller's class override these rules. */
@layer base, components;
@layer components {
  .button {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: 7px;
    min-width: 44px;
    max-width: 100%;
    min-height: 44px;
    padding: 0 16px;
    border-radius: var(--radius-field);
    font-weight: 600;
    transition: scale var(--duration-press);
    &[data-hovered] {
      box-shadow: inset 0 0 0 100px var(--color-hover);
    }
    &[data-pressed] {
      scale: 0.98;
    }
    &[data-disabled] {
      cursor: default;
      opacity: 0.45;
    }
  }
  .iconOnly {
    width: 44px;
    padding: 0;
  }
  .primary {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
  .tonal {
    background: var(--color-accent-soft);
    color: var(--color-accent);
  }
  .neutral {
    background: var(--color-hover);
  }
  .danger {
    background: var(--color-danger-soft);
    color: var(--color-danger);
  }
  .plain {
    background: none;
  }
  .link {
    gap: 4px;
    padding: 0;
    border-radius: 4px;
    color: var(--color-accent);
    &[data-hovered] {
      box-shadow: none;
      text-decoration: underline;
    }
  }
}
