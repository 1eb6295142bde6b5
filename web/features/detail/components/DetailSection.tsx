import type { ReactElement, ReactNode } from 'react';

import styles from './ThingDetail.module.css';

interface DetailSectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function DetailSection({
  title,
  action,
  children,
}: DetailSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <div className={styles.sectionHeader}>
        <h3>{title}</h3>
        {action}
      </div>
      {children}
    </section>
  );
}
