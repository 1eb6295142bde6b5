import isEqual from 'lodash/isEqual';

import { FIELD_NAMES, type FieldsByCollection } from './collections';
import type { Collection } from './RecordStamps';

/** Fields that are valid or meaningful only together, so they change together. */
const FIELD_GROUPS: Record<Collection, string[][]> = {
  things: [['value', 'currency']],
  entries: [
    ['cost', 'currency'],
    ['date', 'nextDue'],
  ],
  attachments: [],
  tagLinks: [],
};

/** Returns the fields of `after` that differ from `before`. */
export function getChangedFields<Name extends Collection>(
  collection: Name,
  before: FieldsByCollection[Name],
  after: FieldsByCollection[Name],
): Partial<FieldsByCollection[Name]> {
  const beforeValues: Record<string, unknown> = before;
  const afterValues: Record<string, unknown> = after;
  const changedNames = FIELD_NAMES[collection]
    .filter(name => !isEqual(beforeValues[name], afterValues[name]))
    .flatMap(
      name =>
        FIELD_GROUPS[collection].find(group => group.includes(name)) ?? name,
    );
  return Object.fromEntries(
    changedNames.map(name => [name, afterValues[name]]),
  ) as Partial<FieldsByCollection[Name]>;
}
