import {
  addAttachments,
  deleteAttachments,
} from '@data/attachments/attachmentRepository';
import { deleteEntry, saveEntry } from '@data/maintenance/entryRepository';
import { THING_KINDS } from '@data/records/thing';
import {
  dismissConflict,
  listConflicts,
  restoreConflict,
} from '@data/sync/conflicts';
import {
  discardDeletedThing,
  listDeletionOffers,
} from '@data/sync/deletionOffers';
import { saveTagLink, unlinkTag } from '@data/tags/tagLinks';
import { purgeThings, restoreThing } from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { moveThings } from '@data/things/moveThings';
import { addToDate } from '@data/values/calendarDate';
import { addEntry, addThing } from '@test/support/testInventory';
import {
  createPdfDraft,
  editRecord,
  editThing,
} from '@test/sync/support/edits';
import type { TestDevice } from '@test/sync/support/TestDevice';

import type { DeviceSnapshot } from './snapshots';
import type { Edit, EditKind } from './steps';

/** Things with this prefix only fill the plan, and are never edited. */
export const FILLER_PREFIX = 'Filler';

const TAG_UIDS = ['04A1', '04B2'];
const TEXT_FIELDS = ['name', 'notes', 'serial'];

/** Makes one edit as a user would. It does nothing when the device has no record that fits. */
export async function applyEdit(
  device: TestDevice,
  snapshot: DeviceSnapshot,
  { kind, targetIndex, variantIndex }: Edit,
  marker: string,
) {
  const { inventory } = device;
  const pickTarget = <Item>(items: Item[]) => items[targetIndex % items.length];
  const pickVariant = <Item>(items: readonly Item[]) =>
    items[variantIndex % items.length]!;
  const isLive = (record: { deletedAt: string | null }) =>
    record.deletedAt === null;
  const isShown = (record: { deletedAt: string | null; thingId: string }) =>
    isLive(record) && inventory.catalog.getThing(record.thingId);

  const things = snapshot.things.filter(
    ({ name }) => !name.startsWith(FILLER_PREFIX),
  );
  const thing = pickTarget(things.filter(isLive));
  const deletedThing = pickTarget(things.filter(record => !isLive(record)));
  const entry = pickTarget(snapshot.entries.filter(isShown));
  const file = pickTarget(snapshot.attachments.filter(isShown));
  const conflict = pickTarget(await listConflicts(inventory));
  const offer = pickTarget(await listDeletionOffers(inventory.database));
  const parentIds = things
    .filter(record => isLive(record) && record.kind !== 'item')
    .map(({ id }) => id);
  const parentId = pickVariant([null, ...parentIds]);
  // placeName and date give the records a fixed order.
  const sequence = marker.slice(-3);

  const edits: Record<EditKind, () => unknown> = {
    createThing: () =>
      addThing(inventory, marker, {
        kind: pickTarget([...THING_KINDS]),
        parentId,
        placeName: sequence,
      }),
    editThing: () =>
      thing &&
      editThing(device, thing.id, { [pickVariant(TEXT_FIELDS)]: marker }),
    changeKind: () =>
      thing &&
      editThing(device, thing.id, {
        kind: pickVariant(THING_KINDS),
        description: marker,
      }),
    moveThing: () => thing && moveThings(inventory, [thing.id], parentId),
    deleteThing: () =>
      thing &&
      deleteThings(inventory, [thing.id], pickVariant(['parent', 'topLevel'])),
    restoreThing: () =>
      deletedThing && restoreThing(inventory, deletedThing.id),
    async purgeThing() {
      if (deletedThing) {
        await purgeThings(inventory, [deletedThing.id]);
      } else if (thing && pickVariant([true, false])) {
        await deleteThings(inventory, [thing.id], 'parent');
        await purgeThings(inventory, [thing.id]);
      }
    },
    addEntry: () =>
      thing &&
      addEntry(inventory, thing.id, {
        title: marker,
        date: addToDate('2026-01-01', Number(sequence), 'day'),
      }),
    editEntry: () =>
      entry &&
      editRecord(device, 'entries', entry.id, {
        [pickVariant(['title', 'notes'])]: marker,
      }),
    deleteEntry: () => entry && deleteEntry(inventory, entry.id),
    async addFile() {
      const added = [
        await createPdfDraft(device, `${marker}.pdf`, 100 + variantIndex),
      ];
      if (entry && pickVariant([true, false])) {
        await saveEntry(inventory, {
          id: entry.id,
          fields: entry,
          initialFields: entry,
          attachments: { added, removedIds: [] },
        });
      } else if (thing) {
        await addAttachments(inventory, thing.id, added);
      }
    },
    deleteFile: () => file && deleteAttachments(inventory, [file.id]),
    linkTag: () =>
      thing &&
      saveTagLink(inventory, {
        thingId: thing.id,
        tagUid: pickVariant(TAG_UIDS),
      }),
    unlinkTag: () => thing && unlinkTag(inventory, thing.id),
    restoreConflict: () => conflict && restoreConflict(inventory, conflict),
    dismissConflict: () => conflict && dismissConflict(inventory, conflict.id),
    discardOffer: () => offer && discardDeletedThing(inventory, offer.id),
  };
  await edits[kind]();
}
