.bar,
.filters,
.view {
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 0;
}
.bar,
.filters {
  flex-wrap: wrap;
}
.view {
  flex: 1 1 280px;
  gap: 4px;
  color: var(--color-text-secondary);
}
.totals {
  composes: truncated from '../../../theme/text.module.css';
  flex: 1;
  width: 0;
  text-align: right;
}
.chip {
  position: relative;
  display: flex;
  align-items: center;
  max-width: 260px;
  height: 32px;
  border-radius: var(--radius-chip);
  background: var(--color-surface);
  font-weight: 500;
  &[data-selected] {
    background: var(--color-accent);
    color: var(--color-on-accent);
  }
  & button {
    position: relative;
    display: flex;
    align-items: center;
    gap: 2px;
    min-width: 0;
    height: 100%;
    padding: 0 8px 0 12px;
    border-radius: inherit;
  }
  & span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  & .clear {
    flex: none;
    padding: 0 10px 0 0;
  }
}
.toggle {
  padding: 0 12px;
}
/* Extends each target to 44 pixels. */
.chip button::after,
.toggle::after {
  content: '';
  position: absolute;
  inset: -6px -4px;
}
@container page (width < 620px) {
  .totals {
    padding-left: 4px;
    text-align: left;
  }
}

@media (pointer: coarse), (width < 600px) {
  .chip .clear {
    padding-inline: 10px;
    margin-left: -6px;
  }
}
