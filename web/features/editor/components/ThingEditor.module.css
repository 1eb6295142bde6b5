.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 16px 32px;
  padding-bottom: 8px;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.name {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: start;
  gap: 14px;
}
.alternative {
  order: -1;
  margin-right: auto;
}

.parent {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  height: 44px;
  & svg {
    color: var(--color-text-secondary);
  }
}
.position {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.detail {
  display: grid;
  grid-template-columns: 2fr 3fr auto;
  align-items: start;
  gap: 6px;
}
.addDetail {
  align-self: start;
}
