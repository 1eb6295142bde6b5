.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-bottom: 4px;
}
.tile {
  position: relative;
  width: 88px;
  height: 88px;
  border-radius: var(--radius-field);
  background: var(--color-fill);
}
.file {
  display: grid;
  place-content: center;
  justify-items: center;
  height: 100%;
  padding: 6px;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  & span {
    max-width: 76px;
  }
}
.cover {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  & span {
    position: absolute;
    bottom: 5px;
    left: 5px;
    padding: 1px 7px;
    border-radius: var(--radius-chip);
    background: var(--color-surface);
    font-size: 0.75rem;
    font-weight: 600;
  }
  &[aria-pressed='false']:not(:hover, :focus-visible) span {
    display: none;
  }
}
.remove {
  position: absolute;
  top: -8px;
  right: -8px;
  border-radius: 50%;
  outline-offset: -8px;
  &[data-hovered] {
    box-shadow: none;
  }
  & svg {
    padding: 3px;
    border-radius: 50%;
    background: var(--media-scrim);
    color: var(--media-foreground);
  }
}
.dropZone {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 64px;
  padding: 12px 16px;
  border: 1px dashed var(--color-outline);
  border-radius: var(--radius-field);
  color: var(--color-text-secondary);
  & strong {
    color: var(--color-accent);
    font-weight: 600;
  }
  &[data-hovered],
  &[data-drop-target] {
    border-color: var(--color-accent);
    background: var(--color-accent-soft);
  }
}
