import type { ComponentProps, ReactElement } from 'react';

import { usePagedItems } from '@data/hooks/usePagedItems';
import { MoreRow, SectionRow } from '@web/components/Section';

import styles from './Transfer.module.css';

export type RowProps = ComponentProps<typeof SectionRow>;

interface RowGroupProps<Item> {
  title?: string;
  footer?: string;
  items: readonly Item[];
  getRowProps(item: Item): RowProps;
  /** Shows the first rows and offers the rest. */
  isPaged?: boolean;
}

/** A group of rows inside a dialog. Without items it renders nothing. */
export function RowGroup<Item>({
  title,
  footer,
  items,
  getRowProps,
  isPaged = false,
}: RowGroupProps<Item>): ReactElement | null {
  const paged = usePagedItems(items);
  if (items.length === 0) {
    return null;
  }
  return (
    <section aria-label={title}>
      {title && <h3 className={styles.heading}>{title}</h3>}
      <div className={styles.rows}>
        {(isPaged ? paged.visibleItems : items).map((item, index) => (
          <SectionRow key={index} {...getRowProps(item)} />
        ))}
        {isPaged && <MoreRow {...paged} />}
      </div>
      {footer && <p className={styles.note}>{footer}</p>}
    </section>
  );
}
