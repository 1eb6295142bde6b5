import { type ReactElement, useMemo } from 'react';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useInventory } from '@data/hooks/useInventory';
import { joinPhrases } from '@data/things/describeThing';
import { formatCount } from '@data/values/formatCount';
import { formatTotals } from '@data/values/formatMoney';
import { sumValues } from '@data/values/money';
import { useIsInventoryLoaded } from '@web/features/account/hooks/useIsInventoryLoaded';
import { useDebouncedValue } from '@web/hooks/useDebouncedValue';

import { useListParams } from '../hooks/useListParams';
import styles from './FilterBar.module.css';
import { FilterChips } from './FilterChips';
import { ViewControls } from './ViewControls';

/** Summing thousands of amounts, and announcing the sum, wait for a pause in typing. */
const TOTALS_DELAY_MS = 150;

function Totals({
  things,
  noun,
}: {
  things: readonly ThingSummary[];
  noun: string;
}): ReactElement {
  const { locale } = useInventory();
  const isLoaded = useIsInventoryLoaded();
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
      {(isLoaded || summedThings.length > 0) && text}
    </div>
  );
}

export function FilterBar({
  things,
}: {
  things: readonly ThingSummary[];
}): ReactElement {
  const [{ kind }] = useListParams();
  return (
    <div className={styles.bar}>
      <FilterChips />
      <div className={styles.view}>
        <Totals things={things} noun={kind ?? 'Thing'} />
        <ViewControls />
      </div>
    </div>
  );
}
