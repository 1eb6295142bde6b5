import type { ReactElement, ReactNode } from 'react';

import styles from './EmptyState.module.css';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className={styles.state}>
      <div className={styles.icon}>
        <Icon path={icon} size={34} />
      </div>
      <div role="status">
        <h2>{title}</h2>
        {message && <p>{message}</p>}
      </div>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}
