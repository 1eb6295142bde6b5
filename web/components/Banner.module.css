.banner {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
  padding: 12px 14px;
  border-radius: var(--radius-field);
}
.message {
  display: flex;
  flex: 1 1 240px;
  gap: 10px;
  min-width: 0;
  white-space: pre-line;
  & > div {
    flex: 1;
    min-width: 0;
  }
  & strong {
    display: block;
    font-weight: 600;
  }
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  margin: -8px 0 -10px 30px;
  & button {
    color: inherit;
    text-decoration: underline;
  }
}
