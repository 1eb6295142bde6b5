.dropZone {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 36px 16px;
  border: 1px dashed var(--color-outline);
  border-radius: var(--radius-group);
  color: var(--color-text-secondary);
  & svg,
  & strong {
    color: var(--color-accent);
    font-weight: 600;
  }
  &[data-hovered],
  &[data-drop-target] {
    border-color: var(--color-accent);
    background: var(--color-accent-soft);
  }
}
.progress {
  display: grid;
  gap: 12px;
  padding: 32px 0;
}
.heading {
  margin-bottom: 8px;
  font-size: 0.9375rem;
}
.rows {
  border: 1px solid var(--color-separator);
  border-radius: var(--radius-group);
  & > * + * {
    border-top: 1px solid var(--color-separator);
  }
}
.note {
  composes: caption from '../../theme/text.module.css';
  margin-top: 8px;
}

.select {
  width: 200px;
}
.counts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  & > div {
    display: flex;
    flex-direction: column-reverse;
    justify-content: start;
    padding: 12px 14px;
    border-radius: var(--radius-group);
    background: var(--color-background);
  }
  & dd {
    font-size: 1.5rem;
    font-weight: 700;
  }
}
.question {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  & legend {
    margin-bottom: 8px;
    font-weight: 600;
  }
  & label {
    display: flex;
    flex: 1 1 180px;
    align-items: center;
    gap: 12px;
    padding: 10px 14px;
    border: 1px solid var(--color-outline);
    border-radius: var(--radius-field);
    cursor: pointer;
  }
  & label:has(:checked) {
    border-color: var(--color-accent);
    background: var(--color-accent-soft);
  }
  & input {
    width: 18px;
    height: 18px;
    margin: 0;
  }
  & label > span {
    display: grid;
  }
}

@media (width < 600px) {
  .select,
  .rows :has(> .select) {
    width: 100%;
  }
}
