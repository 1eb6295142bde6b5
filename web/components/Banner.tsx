import type { ReactElement, ReactNode } from 'react';
import { mdiAlertCircleOutline } from '@mdi/js';
import clsx from 'clsx';

import badgeStyles from './Badge.module.css';
import styles from './Banner.module.css';
import { Icon } from './Icon';

interface BannerProps {
  tone: 'danger' | 'warning' | 'accent';
  icon?: string;
  title?: string;
  /** Buttons of the `link` variant. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Banner({
  tone,
  icon = mdiAlertCircleOutline,
  title,
  actions,
  children,
}: BannerProps): ReactElement {
  return (
    <div
      role={tone === 'accent' ? 'status' : 'alert'}
      className={clsx(styles.banner, badgeStyles[tone])}
    >
      <div className={styles.message}>
        <Icon path={icon} size={20} />
        <div>
          {title && <strong>{title}</strong>}
          {children}
        </div>
      </div>
      {actions && <div className={styles.actions}>{actions}</div>}
    </div>
  );
}
