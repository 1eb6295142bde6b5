.gallery {
  display: grid;
  gap: 12px;
}
.stage {
  position: relative;
  aspect-ratio: 10 / 7;
  border-radius: var(--radius-group);
  &[data-empty] {
    aspect-ratio: 5 / 2;
  }
  & > * {
    position: absolute;
    inset: 0;
    width: 100%;
    border-radius: inherit;
  }
  & button {
    cursor: zoom-in;
  }
}
.dropHint {
  display: grid;
  place-items: center;
  border: 2px dashed var(--color-accent);
  background: var(--color-accent-soft);
  color: var(--color-accent);
  font-weight: 600;
}
.thumbnails {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.thumbnail {
  width: 44px;
  height: 44px;
  border-radius: var(--radius-thumbnail);
  &[aria-pressed='true'] {
    padding: 2px;
    box-shadow: 0 0 0 2px var(--color-accent);
  }
}
.add {
  border: 1px dashed var(--color-outline);
  border-radius: var(--radius-thumbnail);
  color: var(--color-text-secondary);
  font-weight: 500;
}
