.overlay {
  position: fixed;
  z-index: 10;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 24px;
  background: rgb(0 0 0 / 50%);
  animation: appear var(--duration-fade);
}
.column {
  display: flex;
  flex-direction: column;
  min-height: 0;
  outline: none;
}
.modal {
  composes: column;
  width: 100%;
  max-height: 100%;
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
}
.small {
  max-width: 440px;
}
.medium {
  max-width: 600px;
}
.large {
  max-width: 880px;
}
.viewer {
  max-width: min(1400px, 130dvh);
}

.header {
  display: flex;
  align-items: start;
  gap: 8px;
  padding: 14px 12px 4px 24px;
  & h2 {
    flex: 1;
    padding-top: 9px;
    font-size: 1.25rem;
    line-height: 1.3;
  }
}
.body {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 6px 24px 12px;
  overflow-y: auto;
  & > * {
    flex: none;
  }
}
.error {
  padding: 8px 24px 0;
}
.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
  padding: 14px 24px 20px;
}
.large .footer {
  border-top: 1px solid var(--color-separator);
}
@media (width < 600px) {
  .overlay {
    align-items: end;
    /* The bottom padding lifts the dialog above an on-screen keyboard. */
    padding: 12px 0 calc(100dvh - var(--visual-viewport-height));
  }
  .modal {
    max-width: none;
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }
  .header {
    padding-left: 16px;
  }
  .body,
  .error,
  .footer {
    padding-inline: 16px;
  }
  .footer > * {
    flex-grow: 1;
  }
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
