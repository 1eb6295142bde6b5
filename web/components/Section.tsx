import { type ReactElement, type ReactNode, useId } from 'react';

import type { PagedItems } from '@data/hooks/usePagedItems';

import { Button } from './Button';
import { Icon } from './Icon';
import styles from './Section.module.css';

interface SectionProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A titled group of rows on a page such as Settings. */
export function Section({
  title,
  footer,
  children,
}: SectionProps): ReactElement {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className={styles.section}>
      <h2 id={titleId}>{title}</h2>
      <div className={styles.rows}>{children}</div>
      {footer && <p className={styles.footer}>{footer}</p>}
    </section>
  );
}

interface SectionRowProps {
  /** A path from @mdi/js, or a picture. */
  icon?: string | ReactElement;
  title: ReactNode;
  description?: ReactNode;
  /** The row's controls. */
  children?: ReactNode;
}

export function SectionRow({
  icon,
  title,
  description,
  children,
}: SectionRowProps): ReactElement {
  return (
    <div className={styles.row}>
      <div className={styles.content}>
        {typeof icon === 'string' ? (
          <span className={styles.tile}>
            <Icon path={icon} size={20} />
          </span>
        ) : (
          icon
        )}
        <div className={styles.text}>
          <div className={styles.title}>{title}</div>
          {description && (
            <div className={styles.description}>{description}</div>
          )}
        </div>
      </div>
      {children && <div className={styles.controls}>{children}</div>}
    </div>
  );
}

/** Ends a paged section while it has more items. */
export function MoreRow({
  moreLabel,
  showMore,
}: PagedItems<unknown>): ReactElement | null {
  return moreLabel === null ? null : (
    <div className={styles.more}>
      <Button variant="link" onPress={showMore}>
        {moreLabel}
      </Button>
    </div>
  );
}
