import type { ReactElement } from 'react';

import styles from './Spinner.module.css';

/** Without a label the spinner is decorative. */
export function Spinner({ label }: { label?: string }): ReactElement {
  return (
    <span
      className={styles.spinner}
      role={label && 'progressbar'}
      aria-label={label}
    />
  );
}
