import type { ReactElement } from 'react';

import styles from './Icon.module.css';

interface IconProps {
  /** A path from @mdi/js. */
  path: string;
  size?: number | string;
  /** Without a label the icon is decorative. */
  label?: string;
}

export function Icon({ path, size = 18, label }: IconProps): ReactElement {
  return (
    <svg
      className={styles.icon}
      viewBox="0 0 24 24"
      width={size}
      height={size}
      role={label && 'img'}
      aria-label={label}
      aria-hidden={!label}
    >
      <path d={path} />
    </svg>
  );
}
