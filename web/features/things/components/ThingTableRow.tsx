import type { ReactElement } from 'react';

import { useInventory } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import { isOverdue } from '@data/maintenance/dueEntries';
import { formatShortDate, toCalendarDate } from '@data/values/calendarDate';
import { formatValue } from '@data/values/formatMoney';
import { getNumberFormat } from '@data/values/intlCache';
import { Badge } from '@web/components/Badge';
import { ThingPicture } from '@web/components/Picture';

import {
  getItemProps,
  Snippet,
  ThingCheckbox,
  type ThingItemProps,
  ThingLink,
} from './ThingParts';
import styles from './ThingTable.module.css';

const BLANK = '–';

export function ThingTableRow({
  item,
  selection,
  height,
  isOpen,
}: ThingItemProps & { height: number; isOpen: boolean }): ReactElement {
  const { catalog, locale } = useInventory();
  const today = useToday();
  const { thing, snippet } = item;
  const { value, currency, nextDue } = thing;
  const path = catalog.formatPath(thing.parentId);
  const updatedDate = toCalendarDate(thing.updatedAt);
  const overdueBadge = isOverdue(nextDue, today) && (
    <Badge tone="danger">Overdue</Badge>
  );

  return (
    <div
      role="row"
      aria-rowindex={item.index + 2}
      className={styles.row}
      style={{ top: item.top, height }}
      {...getItemProps({ item, selection })}
    >
      <div role="cell" className={styles.selection}>
        <ThingCheckbox item={item} selection={selection} />
      </div>
      <div role="cell" className={styles.name}>
        <ThingPicture thing={thing} size={40} />
        <div className={styles.nameText}>
          <ThingLink item={item} selection={selection} isOpen={isOpen} />
          {snippet ? (
            <Snippet snippet={snippet} />
          ) : (
            <div className={styles.inlinePath}>{path}</div>
          )}
        </div>
      </div>
      <div role="cell" className={styles.path}>
        {path || BLANK}
      </div>
      <div role="cell" className={styles.quantity}>
        {getNumberFormat(locale).format(thing.quantity)}
      </div>
      <div role="cell" className={styles.value}>
        {value === null ? (
          BLANK
        ) : (
          <span>{formatValue({ amount: value, currency }, locale)}</span>
        )}
        {overdueBadge && (
          <div className={styles.inlineBadge}>{overdueBadge}</div>
        )}
      </div>
      <div role="cell" className={styles.nextDue}>
        {overdueBadge ||
          (nextDue === null ? BLANK : formatShortDate(nextDue, today, locale))}
      </div>
      <div role="cell" className={styles.updated}>
        {updatedDate === today
          ? 'Today'
          : formatShortDate(updatedDate, today, locale)}
      </div>
    </div>
  );
}
