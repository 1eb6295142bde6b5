.region {
  position: fixed;
  z-index: 15;
  bottom: 84px;
  left: 50%;
  display: flex;
  flex-direction: column-reverse;
  align-items: center;
  gap: 8px;
  width: max-content;
  max-width: min(560px, 100vw - 24px);
  translate: -50%;
}
.toast {
  display: flex;
  align-items: center;
  padding: 2px 4px 2px 18px;
  border-radius: var(--radius-group);
  background: var(--color-text);
  box-shadow: var(--shadow-overlay);
  color: var(--color-background);
  & button {
    outline-color: currentColor;
    outline-offset: -4px;
  }
}
.message {
  padding: 10px 8px 10px 0;
  white-space: pre-line;
}
