.frame {
  display: flex;
  height: min(1100px, 100dvh - 210px);
  overflow: hidden;
  border-radius: var(--radius-field);
  background: var(--color-background);

  & > :is(img, object) {
    width: 100%;
    object-fit: contain;
  }
}

.pager {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-right: auto;
}
