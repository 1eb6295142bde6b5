.indent {
  display: flex;
  flex: none;
  align-self: stretch;
}
.level {
  position: relative;
  width: 26px;
  &::before,
  &::after {
    position: absolute;
    left: 12px;
    border: 0 dashed var(--color-connector);
  }
}
.branch::before,
.continued::before {
  content: '';
  top: 0;
  bottom: 50%;
  border-left-width: 2px;
}
.continued::before {
  bottom: 0;
}
.branch::after {
  content: '';
  top: calc(50% - 1px);
  right: 2px;
  left: 17px;
  border-top: 2px solid var(--color-connector);
}
