import type { AttachmentSource } from '@data/records/attachment';
import type { Thing } from '@data/records/thing';

/** What lists, trees and search need of a Thing that is not deleted. */
export interface ThingSummary extends Pick<
  Thing,
  | 'id'
  | 'kind'
  | 'name'
  | 'parentId'
  | 'icon'
  | 'color'
  | 'quantity'
  | 'value'
  | 'currency'
  | 'warrantyEndDate'
  | 'createdAt'
  | 'updatedAt'
> {
  searchText: string;
  /** The chosen cover, or else the first photo. */
  cover: AttachmentSource | null;
  hasTag: boolean;
  /** The earliest open maintenance due date. */
  nextDue: string | null;
}
