.photo {
  height: min(640px, 100dvh - 240px);
  overflow: hidden;
  border-radius: var(--radius-group);
  background: var(--media-background);
  & img {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}
.pager {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-right: auto;
}

.document {
  display: flex;
  height: min(1100px, 100dvh - 210px);
  overflow: hidden;
  border-radius: var(--radius-field);
  background: var(--color-background);

  & object {
    width: 100%;
    border: 0;
  }
}
