import { type ReactElement, type ReactNode, useMemo } from 'react';
import {
  mdiChevronDown,
  mdiClose,
  mdiFormatListBulleted,
  mdiSwapVertical,
  mdiViewGrid,
} from '@mdi/js';
import { Button as AriaButton, ToggleButton } from 'react-aria-components';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { KIND_LABELS, THING_KINDS } from '@data/records/thing';
import { joinPhrases } from '@data/things/describeThing';
import { listSpacePaths } from '@data/things/spaceTree';
import { formatCount } from '@data/values/formatCount';
import { formatTotals } from '@data/values/formatMoney';
import { sumValues } from '@data/values/money';
import { Button } from '@web/components/Button';
import { Icon } from '@web/components/Icon';
import { Menu, MenuItem } from '@web/components/Menu';
import { SegmentedControl } from '@web/components/SegmentedControl';
import { useIsInventoryLoaded } from '@web/features/account/hooks/useIsInventoryLoaded';
import { useDebouncedValue } from '@web/hooks/useDebouncedValue';

import { useListParams } from '../hooks/useListParams';
import {
  getNextSort,
  SORT_COLUMN_LABELS,
  type SortColumn,
} from '../listParams';
import styles from './FilterBar.module.css';

/** Summing thousands of amounts, and announcing the sum, wait for a pause in typing. */
const TOTALS_DELAY_MS = 150;

interface FilterChipProps {
  label: string;
  /** Null while the filter is off. */
  valueLabel: string | null;
  onClear(): void;
  children: ReactNode;
}

function FilterChip({
  label,
  valueLabel,
  onClear,
  children,
}: FilterChipProps): ReactElement {
  return (
    <div
      className={styles.chip}
      data-selected={valueLabel !== null || undefined}
    >
      <Menu
        trigger={
          <AriaButton>
            <span>
              {valueLabel === null ? label : `${label}: ${valueLabel}`}
            </span>
            {valueLabel === null && <Icon path={mdiChevronDown} size={16} />}
          </AriaButton>
        }
      >
        {children}
      </Menu>
      {valueLabel !== null && (
        <AriaButton
          aria-label={`Clear the ${label} filter`}
          className={styles.clear}
          onPress={onClear}
        >
          <Icon path={mdiClose} size={16} />
        </AriaButton>
      )}
    </div>
  );
}

function Totals({
  things,
  noun,
}: {
  things: readonly ThingSummary[];
  noun: string;
}): ReactElement {
  const { locale } = useInventory();
  const summedThings = useDebouncedValue(things, TOTALS_DELAY_MS);
  const text = useMemo(
    () =>
      joinPhrases([
        formatCount(summedThings.length, noun),
        formatTotals(sumValues(summedThings), locale),
      ]),
    [summedThings, noun, locale],
  );
  return (
    <div role="status" aria-label="Totals" className={styles.totals}>
      {text}
    </div>
  );
}

export function FilterBar({
  things,
}: {
  things: readonly ThingSummary[];
}): ReactElement {
  const catalog = useCatalog();
  const [params, updateParams] = useListParams();
  const isLoaded = useIsInventoryLoaded();
  const spaces = useMemo(
    () => (isLoaded ? listSpacePaths(catalog) : []),
    [catalog, isLoaded],
  );
  const ancestor = params.in === null ? undefined : catalog.getThing(params.in);

  return (
    <div className={styles.bar}>
      <div className={styles.filters}>
        <FilterChip
          label="Kind"
          valueLabel={params.kind && KIND_LABELS[params.kind]}
          onClear={() => updateParams({ kind: null })}
        >
          {THING_KINDS.map(kind => (
            <MenuItem key={kind} onAction={() => updateParams({ kind })}>
              {KIND_LABELS[kind]}
            </MenuItem>
          ))}
        </FilterChip>
        {(spaces.length > 0 || params.in) && (
          <FilterChip
            label={KIND_LABELS[ancestor?.kind ?? 'space']}
            valueLabel={params.in && (ancestor?.name ?? 'Unknown')}
            onClear={() => updateParams({ in: null })}
          >
            {spaces.map(({ id, path }) => (
              <MenuItem key={id} onAction={() => updateParams({ in: id })}>
                {path}
              </MenuItem>
            ))}
          </FilterChip>
        )}
        <ToggleButton
          className={`${styles.chip} ${styles.toggle}`}
          isSelected={params.tagged}
          onChange={tagged => updateParams({ tagged })}
        >
          Tag linked
        </ToggleButton>
      </div>
      <div className={styles.view}>
        <Totals things={things} noun={params.kind ?? 'Thing'} />
        <Menu
          trigger={
            <Button variant="plain" icon={mdiSwapVertical} aria-label="Sort" />
          }
          selectionMode="single"
          selectedKeys={[params.sort]}
        >
          {Object.entries(SORT_COLUMN_LABELS).map(([column, label]) => (
            <MenuItem
              key={column}
              id={column}
              onAction={() =>
                updateParams(getNextSort(params, column as SortColumn))
              }
            >
              {label}
            </MenuItem>
          ))}
        </Menu>
        <SegmentedControl
          label="View"
          options={[
            { value: 'cards', label: 'Cards', icon: mdiViewGrid },
            { value: 'table', label: 'Table', icon: mdiFormatListBulleted },
          ]}
          value={params.view}
          onChange={view => updateParams({ view })}
        />
      </div>
    </div>
  );
}
