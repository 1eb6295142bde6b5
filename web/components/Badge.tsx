import type { ReactElement, ReactNode } from 'react';
import clsx from 'clsx';

import styles from './Badge.module.css';

interface BadgeProps {
  tone: 'danger' | 'warning' | 'accent';
  children: ReactNode;
}

export function Badge({ tone, children }: BadgeProps): ReactElement {
  return <span className={clsx(styles.badge, styles[tone])}>{children}</span>;
}
