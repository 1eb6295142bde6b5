/**
 * The shape of household.json. A parent precedes its children. Each `…Day` is
 * an offset in days from today, so the sample has the same overdue work on any date.
 */
export interface Household {
  currency: string;
  things: SampleThing[];
}

export interface SampleThing {
  id: string;
  name: string;
  kind: 'item' | 'container' | 'space';
  parentId?: string;
  icon: string;
  color: string;
  /** File names in pictures/, the cover first. */
  pictures?: string[];
  description?: string;
  notes?: string;
  details?: { label: string; value: string }[];
  quantity?: number;
  value?: string;
  serial?: string;
  purchaseDay?: number;
  warrantyEndDay?: number;
  placeName?: string;
  position?: { lat: number; lng: number; accuracyM: number; address: string };
  tagUid?: string;
  entries?: SampleEntry[];
}

interface SampleEntry {
  title: string;
  day: number;
  nextDueDay?: number;
  repeatInterval?: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
  cost?: string;
  notes?: string;
}
