import { type ReactElement, type ReactNode, useId } from 'react';

import textStyles from '@web/theme/text.module.css';

import styles from './fields.module.css';

export interface FieldProps {
  label: string;
  /** Keeps the label for assistive technology only. */
  isLabelHidden?: boolean;
  description?: string;
  errorMessage?: string;
}

interface InputProps {
  id: string;
  className: string | undefined;
  'aria-label': string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

/** Gives a native input its label, its description and its error. */
export function Field({
  label,
  isLabelHidden,
  description,
  errorMessage,
  children,
}: FieldProps & { children(props: InputProps): ReactNode }): ReactElement {
  const id = useId();
  const messageId = useId();
  return (
    <div className={styles.field}>
      {!isLabelHidden && (
        <label htmlFor={id} className={styles.label}>
          {label}
        </label>
      )}
      {children({
        id,
        className: styles.input,
        'aria-label': isLabelHidden ? label : undefined,
        'aria-invalid': Boolean(errorMessage),
        'aria-describedby': messageId,
      })}
      <span
        id={messageId}
        hidden={!errorMessage && !description}
        aria-live="polite"
        className={errorMessage ? styles.error : textStyles.caption}
      >
        {errorMessage ?? description}
      </span>
    </div>
  );
}

/** Lays fields out side by side, as far as they fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <div className={styles.row}>{children}</div>;
}
