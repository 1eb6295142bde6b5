.panel {
  display: grid;
  flex: none;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  width: clamp(372px, 22vw, 560px);
  border-left: 1px solid var(--color-separator);
  background: var(--color-surface);
}
.content {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px 20px 32px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.close {
  position: absolute;
  z-index: 1;
  top: 28px;
  right: 28px;
  border-radius: 50%;
  background: var(--color-surface);
}
