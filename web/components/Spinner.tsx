import type { ReactElement } from 'react';

import styles from './Spinner.module.css';

export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <span className={styles.spinner} role="progressbar" aria-label={label} />
  );
}
