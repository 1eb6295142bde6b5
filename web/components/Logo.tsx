import type { ReactElement } from 'react';

import logomarkUrl from '@web/theme/logomark.svg?inline';

import styles from './Logo.module.css';

export function Logo(): ReactElement {
  return (
    <div className={styles.logo}>
      <img src={logomarkUrl} alt="" width={32} height={32} />
      Holdall
    </div>
  );
}
