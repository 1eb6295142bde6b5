import { z } from 'zod';

import { THING_KINDS } from '@data/records/thing';

export const SORT_COLUMN_LABELS = {
  name: 'Name',
  path: 'Inside',
  quantity: 'Qty',
  value: 'Value',
  nextDue: 'Next due',
  updated: 'Updated',
  created: 'Created',
} as const;

export type SortColumn = keyof typeof SORT_COLUMN_LABELS;

/** The state of the Things list, as the URL's query holds it. An invalid value becomes the default. */
const listParamsSchema = z.object({
  q: z.string().catch(''),
  kind: z.enum(THING_KINDS).nullable().catch(null),
  in: z.string().min(1).nullable().catch(null),
  tagged: z.stringbool().catch(false),
  sort: z
    .enum(Object.keys(SORT_COLUMN_LABELS) as SortColumn[])
    .catch('updated'),
  order: z.enum(['ascending', 'descending']).catch('descending'),
  view: z.enum(['table', 'cards']).catch('table'),
});

export type ListParams = z.output<typeof listParamsSchema>;

export function parseListParams(search: string): ListParams {
  return listParamsSchema.parse(
    Object.fromEntries(new URLSearchParams(search)),
  );
}

/** Omits the parameters that have their default value. */
export function formatListParams(params: ListParams): string {
  const defaults = parseListParams('');
  const entries = Object.entries(params)
    .filter(([name, value]) => value !== defaults[name as keyof ListParams])
    .map(([name, value]) => [name, String(value)]);
  return new URLSearchParams(entries).toString();
}

/** Choosing the current column reverses it. Text and due dates start ascending. */
export function getNextSort(
  { sort, order }: ListParams,
  column: SortColumn,
): Pick<ListParams, 'sort' | 'order'> {
  const isAscending =
    column === sort
      ? order === 'descending'
      : ['name', 'path', 'nextDue'].includes(column);
  return { sort: column, order: isAscending ? 'ascending' : 'descending' };
}
