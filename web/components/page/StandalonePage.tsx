import type { ReactElement, ReactNode } from 'react';

import { Logo } from '../Logo';
import styles from './StandalonePage.module.css';

/** A centered card without the sidebar, for whoever is not signed in. */
export function StandalonePage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <div className={styles.page}>
      <Logo />
      <div className={styles.card}>{children}</div>
      <div className={styles.links}>
        <a href="/terms" target="_blank">
          Terms
        </a>
        <a href="/privacy" target="_blank">
          Privacy
        </a>
      </div>
    </div>
  );
}
