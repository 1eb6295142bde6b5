import { KIND_LABELS, THING_KINDS } from '@data/records/thing';

export const KIND_OPTIONS = THING_KINDS.map(kind => ({
  value: kind,
  label: KIND_LABELS[kind],
}));
