.scroller {
  flex: 1;
  margin: -2px -6px 0;
  overflow: hidden auto;
  scrollbar-width: thin;
}
.cards {
  position: relative;
}
.slot {
  position: absolute;
  padding: 6px;
}
.card {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  &:has([aria-current='true'], :checked) {
    box-shadow: 0 0 0 2px var(--color-accent);
  }
  &:has(:checked) {
    background: var(--color-accent-soft);
  }
  &:has(a:focus-visible) {
    outline: 2px solid var(--color-accent);
    outline-offset: 3px;
  }
}
.picture {
  flex: 1;
  min-height: 0;
  border-radius: var(--radius-card) var(--radius-card) 0 0;
}
.text {
  padding: 12px;
  & a {
    font-size: 0.9375rem;
    font-weight: 600;
  }
}
.path {
  composes: truncated caption from '../../../theme/text.module.css';
}
.badge {
  position: absolute;
  top: 10px;
  left: 10px;
  pointer-events: none;
}
.checkbox {
  position: absolute;
  z-index: 1;
  top: 0;
  right: 0;
  & svg {
    box-sizing: content-box;
    padding: 3px;
    border-radius: 8px;
    background: var(--color-surface);
  }
}
@media (hover: hover) {
  .cards:not(:has(:checked)) .card:not(:hover, :focus-within) .checkbox {
    opacity: 0;
  }
}
