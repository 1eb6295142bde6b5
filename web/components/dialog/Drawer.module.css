.overlay {
  position: fixed;
  z-index: 4;
  inset: 0;
  background: rgb(0 0 0 / 50%);
}
.drawer {
  position: absolute;
  top: 0;
  bottom: 0;
  max-width: 100%;
}
.left {
  left: 0;
  width: 288px;
  background: var(--color-background);
}
.right {
  right: 0;
  width: 440px;
  background: var(--color-surface);
}
.content {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  height: 100%;
  outline: none;
}
