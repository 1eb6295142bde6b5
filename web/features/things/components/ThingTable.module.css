.table {
  overflow: hidden auto;
  border-radius: var(--radius-group);
  background: var(--color-surface);
  scrollbar-width: thin;
}
.header,
.row {
  display: flex;
  align-items: center;
  padding-right: 8px;
  color: var(--color-text-secondary);
}
.header {
  position: sticky;
  z-index: 2;
  top: 0;
  background: var(--color-surface);
  box-shadow: 0 1px var(--color-separator);
  font-size: 0.8125rem;
  font-weight: 500;
  & button {
    display: inline-flex;
    align-items: center;
    gap: 2px;
    min-width: 44px;
    height: 44px;
    border-radius: 6px;
    outline-offset: -2px;
    white-space: nowrap;
  }
  & button:hover {
    color: var(--color-text);
  }
  & [aria-sort] button {
    color: var(--color-accent);
    font-weight: 600;
  }
  & label {
    justify-content: center;
    outline-offset: -6px;
  }
}
.header :is(.quantity, .value) button {
  justify-content: end;
}

.body {
  position: relative;
}
.row {
  contain: strict;
  position: absolute;
  right: 0;
  left: 0;
  border-top: 1px solid var(--color-separator);
  &:hover,
  &:has([aria-current='true']) {
    background: color-mix(in srgb, var(--color-fill) 50%, transparent);
  }
  &:has([aria-current='true']) {
    box-shadow: inset 3px 0 var(--color-accent);
  }
  &[data-selected] {
    background: color-mix(in srgb, var(--color-accent-soft) 55%, transparent);
  }
  &:has(a:focus-visible) {
    outline: 2px solid var(--color-accent);
    outline-offset: -3px;
  }
}
.cell {
  composes: truncated from '../../../theme/text.module.css';
  flex: none;
}
.selection {
  flex: none;
  width: 44px;
}
.name {
  display: flex;
  flex: 4 1 0;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.nameText {
  flex: 1;
  min-width: 0;
  margin-right: 10px;
}
.path {
  composes: cell;
  flex: 3 1 0;
}
.quantity {
  composes: cell;
  width: 44px;
  text-align: right;
}
.value {
  composes: cell;
  width: 132px;
  padding-left: 8px;
  text-align: right;
  & > span {
    color: var(--color-text);
    font-weight: 500;
  }
}
.nextDue {
  composes: cell;
  width: 122px;
  padding-left: 22px;
}
.updated {
  composes: cell;
  width: 96px;
}
.inlinePath {
  composes: cell;
  display: none;
  font-size: 0.8125rem;
}
.inlineBadge {
  display: none;
}
@container page (width >= 1200px) {
  .quantity {
    width: 100px;
  }
  .value {
    width: 160px;
  }
  .nextDue {
    width: 220px;
    padding-left: 72px;
  }
  .updated {
    width: 140px;
  }
}
@container page (width < 760px) {
  .path {
    display: none;
  }
  .inlinePath {
    display: block;
  }
}
@container page (width < 620px) {
  .quantity,
  .nextDue,
  .updated {
    display: none;
  }
  .inlineBadge {
    display: block;
  }
  .value {
    width: auto;
    min-width: 56px;
    max-width: 140px;
    padding-right: 6px;
  }
}
