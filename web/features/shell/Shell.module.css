.shell {
  display: grid;
  grid-template: minmax(0, 1fr) / 244px minmax(0, 1fr);
  height: 100dvh;
}
@media (width < 900px) {
  .shell {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width >= 1900px) {
  .shell {
    grid-template-columns: 300px minmax(0, 1fr);
  }
}
.main {
  display: flex;
  flex-direction: column;
}
.banners {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 8px;
  max-height: 40%;
  padding: 12px 20px 8px 8px;
  overflow-y: auto;
  &:empty {
    display: none;
  }

  @media (width < 900px) {
    padding: 12px 12px 0;
  }
}
.content {
  display: flex;
  flex: 1;
  min-height: 0;
}
.skipLink {
  position: fixed;
  z-index: 3;
  top: 12px;
  left: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-field);
  background: var(--color-surface);
  font-weight: 600;
  &:not(:focus) {
    translate: 0 -100px;
  }
}
