import isEqual from 'lodash/isEqual';

import type { Detail } from '@data/records/thing';

import { isSameText, normalizeCsvText } from './cellText';

/** Returns a label as it reads in a header. */
export function toLabelKey(label: string): string {
  return normalizeCsvText(label).replace(/\s+/g, ' ');
}

/**
 * Applies a row's details to a stored Thing's and keeps their order. A stored detail
 * is removed only when its label has a column and the row's cell is empty.
 */
export function mergeDetails(
  stored: Detail[],
  imported: Detail[],
  columnLabels: Set<string>,
): Detail[] {
  if (isEqual(stored, imported)) {
    return stored;
  }
  const unmatched = [...imported];
  const merged = stored.flatMap(detail => {
    const key = toLabelKey(detail.label);
    const index = unmatched.findIndex(
      other =>
        toLabelKey(other.label) === key &&
        (other.value === '') === (detail.value === ''),
    );
    const [match] = index === -1 ? [] : unmatched.splice(index, 1);
    if (!match) {
      return detail.value !== '' && columnLabels.has(key) ? [] : detail;
    }
    return isSameText(detail.value, match.value)
      ? detail
      : { label: detail.label, value: match.value };
  });
  return [...merged, ...unmatched];
}
