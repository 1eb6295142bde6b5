import type { ReactElement, ReactNode } from 'react';

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  labels: Record<Value, string>;
  onChange(value: Value): void;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Choice<Value extends string>({
  label,
  value,
  labels,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      {label}
      <div className="segments">
        {(Object.keys(labels) as Value[]).map(option => (
          <button
            key={option}
            aria-pressed={option === value}
            onClick={() => onChange(option)}
          >
            {labels[option]}
          </button>
        ))}
      </div>
    </div>
  );
}

export function Select<Value extends string>({
  label,
  value,
  labels,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {(Object.keys(labels) as Value[]).map(option => (
          <option key={option} value={option}>
            {labels[option]}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Toggle({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
