import { type ReactElement, useRef } from 'react';
import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { useParams } from 'react-router';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { Checkbox } from '@web/components/form/Checkbox';
import { Icon } from '@web/components/Icon';

import { useListParams } from '../hooks/useListParams';
import type { Selection } from '../hooks/useSelection';
import { useVirtualThings } from '../hooks/useVirtualThings';
import { getNextSort, SORT_COLUMN_LABELS } from '../listParams';
import styles from './ThingTable.module.css';
import { ThingTableRow } from './ThingTableRow';

const COLUMNS = [
  'name',
  'path',
  'quantity',
  'value',
  'nextDue',
  'updated',
] as const;
const HEADER_HEIGHT = 44;
const ROW_HEIGHT = 54;

export interface ThingListProps {
  things: readonly ThingSummary[];
  query: string;
  selection: Selection;
}

function HeaderRow({
  things,
  selection,
}: Omit<ThingListProps, 'query'>): ReactElement {
  const [params, updateParams] = useListParams();
  const isAllSelected = things.every(({ id }) => selection.hasThing(id));
  return (
    <div
      role="row"
      aria-rowindex={1}
      className={styles.header}
      style={{ height: HEADER_HEIGHT }}
    >
      <div role="columnheader" className={styles.selection}>
        <Checkbox
          aria-label="Select all"
          isSelected={isAllSelected}
          isIndeterminate={!isAllSelected && selection.things.length > 0}
          onChange={selection.setAllListed}
        />
      </div>
      {COLUMNS.map(column => (
        <div
          key={column}
          role="columnheader"
          aria-sort={params.sort === column ? params.order : undefined}
          className={styles[column]}
        >
          <button
            type="button"
            onClick={() => updateParams(getNextSort(params, column))}
          >
            {SORT_COLUMN_LABELS[column]}
            {params.sort === column && (
              <Icon
                path={params.order === 'ascending' ? mdiArrowUp : mdiArrowDown}
                size={14}
              />
            )}
          </button>
        </div>
      ))}
    </div>
  );
}

export function ThingTable({
  things,
  query,
  selection,
}: ThingListProps): ReactElement {
  const { thingId } = useParams();
  const scrollerRef = useRef<HTMLDivElement>(null);
  const { items, height, onKeyDown } = useVirtualThings({
    things,
    query,
    scrollerRef,
    columnCount: 1,
    rowHeight: ROW_HEIGHT,
    headerHeight: HEADER_HEIGHT,
  });

  return (
    <div
      ref={scrollerRef}
      role="table"
      aria-label="Things"
      aria-rowcount={things.length + 1}
      className={styles.table}
      style={{ scrollPaddingTop: HEADER_HEIGHT }}
    >
      <HeaderRow things={things} selection={selection} />
      <div
        role="rowgroup"
        className={styles.body}
        style={{ height }}
        onKeyDown={onKeyDown}
      >
        {items.map(item => (
          <ThingTableRow
            key={item.key}
            item={item}
            selection={selection}
            height={ROW_HEIGHT}
            isOpen={item.thing.id === thingId}
          />
        ))}
      </div>
    </div>
  );
}
