import { type ReactElement, useRef } from 'react';
import { useParams } from 'react-router';

import { useInventory } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import { isOverdue } from '@data/maintenance/dueEntries';
import { formatThingSubtitle } from '@data/things/describeThing';
import { Badge } from '@web/components/Badge';
import { ThingPicture } from '@web/components/Picture';
import { useElementWidth } from '@web/hooks/useElementWidth';

import { useVirtualThings } from '../hooks/useVirtualThings';
import styles from './ThingCards.module.css';
import { getItemProps, Snippet, ThingCheckbox, ThingLink } from './ThingParts';
import type { ThingListProps } from './ThingTable';

const MIN_COLUMN_WIDTH = 190;
const ROW_HEIGHT = 240;

export function ThingCards({
  things,
  query,
  selection,
}: ThingListProps): ReactElement {
  const { catalog } = useInventory();
  const { thingId } = useParams();
  const today = useToday();
  const scrollerRef = useRef<HTMLDivElement>(null);
  const columnCount = Math.max(
    Math.floor(useElementWidth(scrollerRef) / MIN_COLUMN_WIDTH),
    2,
  );
  const { items, height, onKeyDown } = useVirtualThings({
    things,
    query,
    scrollerRef,
    columnCount,
    rowHeight: ROW_HEIGHT,
  });
  const columnPercent = 100 / columnCount;

  return (
    <div ref={scrollerRef} className={styles.scroller}>
      <ul
        aria-label="Things"
        className={styles.cards}
        style={{ height }}
        onKeyDown={onKeyDown}
      >
        {items.map(item => (
          <li
            key={item.key}
            aria-posinset={item.index + 1}
            aria-setsize={things.length}
            className={styles.slot}
            style={{
              top: item.top,
              left: `${(item.index % columnCount) * columnPercent}%`,
              width: `${columnPercent}%`,
              height: ROW_HEIGHT,
            }}
            {...getItemProps({ item, selection })}
          >
            <div className={styles.card}>
              <div className={styles.picture}>
                <ThingPicture thing={item.thing} />
              </div>
              <div className={styles.checkbox}>
                <ThingCheckbox item={item} selection={selection} />
              </div>
              <div className={styles.text}>
                <ThingLink
                  item={item}
                  selection={selection}
                  isOpen={item.thing.id === thingId}
                />
                {item.snippet ? (
                  <Snippet snippet={item.snippet} />
                ) : (
                  <div className={styles.path}>
                    {formatThingSubtitle(catalog, item.thing)}
                  </div>
                )}
              </div>
              {isOverdue(item.thing.nextDue, today) && (
                <div className={styles.badge}>
                  <Badge tone="danger">Overdue</Badge>
                </div>
              )}
            </div>
          </li>
        ))}
      </ul>
    </div>
  );
}
