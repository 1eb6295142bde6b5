.button {
  margin-top: 4px;
  border-radius: var(--radius-group);
  &[data-hovered] {
    box-shadow: 0 0 0 2px var(--color-accent);
  }
}
.colors {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
}
.icons {
  display: grid;
  grid-template-columns: repeat(auto-fill, 46px);
  align-content: start;
  justify-content: space-between;
  gap: 2px;
  height: min(290px, 40dvh);
  overflow-y: auto;
  outline: none;
  scrollbar-width: thin;
  &[data-empty] {
    display: block;
  }
}
.option {
  position: relative;
  padding: 2px;
  border: 2px solid transparent;
  border-radius: 14px;
  outline-offset: -5px;
  cursor: pointer;
  &[data-hovered] {
    border-color: var(--color-separator);
  }
  &[data-selected] {
    border-color: var(--color-accent);
  }
}
