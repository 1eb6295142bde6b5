.plan {
  display: grid;
  gap: 11px;
  padding: 14px;
  border-radius: var(--radius-group);
  background: var(--color-surface);
}
.planHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 18px;
  font-size: 0.8125rem;
  font-weight: 600;
  & button {
    justify-content: end;
    margin-block: -13px;
  }
}
.owner {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px 6px;
  font-weight: 500;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 600;
  text-transform: uppercase;
}
.status {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
  &[data-status='synced'] svg {
    color: var(--color-accent);
  }
  &[data-status='offline'] {
    color: var(--color-warning);
  }
  &[data-status='error'] {
    color: var(--color-danger);
  }
}
