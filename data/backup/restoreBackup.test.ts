import { deleteAttachments } from '@data/attachments/attachmentRepository';
import { selectRecord, selectRecords } from '@data/database/selectRecords';
import { StorageFullError, ThingLimitError } from '@data/errors';
import type { Inventory } from '@data/inventory/Inventory';
import { getStoredName } from '@data/records/attachment';
import type { Thing, ThingFields } from '@data/records/thing';
import { saveTagLink } from '@data/tags/tagLinks';
import { purgeThings } from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { saveThing } from '@data/things/saveThing';
import {
  createWorkshop,
  exportZip,
  openZip,
  readContent,
  restoreZip,
} from '@test/support/backups';
import { addThing, createTestInventory } from '@test/support/testInventory';

import { summarizeRestore } from './describeBackup';
import { planRestore } from './planRestore';

function editThing(
  inventory: Inventory,
  thing: Thing,
  changes: Partial<ThingFields>,
) {
  return saveThing(inventory, {
    id: thing.id,
    initialFields: thing,
    fields: { ...thing, ...changes },
  });
}

async function copyInventory(source: Inventory) {
  const copy = await createTestInventory();
  await restoreZip(copy, await exportZip(source));
  return copy;
}

describe('into an empty inventory', () => {
  test('gives the same records and byte-identical files', async () => {
    const { inventory, garage } = await createWorkshop();
    await deleteThings(inventory, [garage.id], 'parent');

    const copy = await copyInventory(inventory);

    expect(await readContent(copy)).toEqual(await readContent(inventory));
  });

  test('counts Recently deleted apart in the preview', async () => {
    const { inventory, garage } = await createWorkshop();
    await deleteThings(inventory, [garage.id], 'parent');
    const target = await createTestInventory();

    const plan = await planRestore(
      target,
      await openZip(target, await exportZip(inventory)),
    );

    expect(summarizeRestore(plan)[0]?.counts).toMatch(
      /^1 Thing, 1 in Recently deleted,/,
    );
  });

  test('keeps two details with the same label', async () => {
    const { inventory, drill } = await createWorkshop();

    const copy = await copyInventory(inventory);

    expect(
      (await selectRecord(copy.database, 'things', drill.id))?.details,
    ).toEqual([
      { label: 'Battery', value: '2 Ah' },
      { label: 'Battery', value: '4 Ah' },
    ]);
  });

  test('leaves the records and files ready to sync', async () => {
    const { inventory, photo } = await createWorkshop();

    const copy = await copyInventory(inventory);

    expect(
      await selectRecord(copy.database, 'attachments', photo.id),
    ).toMatchObject({
      isPending: true,
      hasFile: true,
      hasThumbnail: true,
      remoteKey: null,
      uploadState: 'local',
    });
  });

  test('writes nothing the second time', async () => {
    const zip = await exportZip((await createWorkshop()).inventory);
    const inventory = await createTestInventory();
    await restoreZip(inventory, zip);
    const onChange = jest.fn();
    inventory.subscribe(onChange);

    await restoreZip(inventory, zip);

    expect(onChange).not.toHaveBeenCalled();
  });

  test('names a file that the backup lacks and restores the rest', async () => {
    const { inventory, photo, pdf } = await createWorkshop();
    await inventory.files.removeFile(getStoredName(pdf));
    const target = await createTestInventory();

    const plan = await restoreZip(target, await exportZip(inventory));

    expect(plan.missingFiles).toMatchObject([
      { fileName: 'Manual.pdf', thingName: 'Drill' },
    ]);
    expect(await selectRecords(target.database, 'attachments')).toMatchObject([
      { id: photo.id },
    ]);
  });
});

describe('into an inventory with Things', () => {
  test('previews what is new, newer on each side and brought back', async () => {
    const { inventory, garage, drill } = await createWorkshop();
    const saw = await addThing(inventory, 'Saw');
    const target = await copyInventory(inventory);
    await addThing(inventory, 'Tent');
    await editThing(inventory, garage, { notes: 'Edited there' });
    await editThing(target, drill, { notes: 'Edited here' });
    await deleteThings(target, [saw.id], 'parent');

    const plan = await planRestore(
      target,
      await openZip(target, await exportZip(inventory)),
    );

    expect(summarizeRestore(plan)).toEqual([
      { outcome: 'new', counts: '1 Thing', thingNames: 'Tent' },
      { outcome: 'updated', counts: '1 Thing', thingNames: 'Garage' },
      { outcome: 'undeleted', counts: '1 Thing', thingNames: 'Saw' },
      { outcome: 'newerHere', counts: '1 Thing', thingNames: 'Drill' },
      {
        outcome: 'unchanged',
        counts: '1 maintenance entry, 1 photo, 1 PDF, 1 tag',
        thingNames: '',
      },
    ]);
  });

  test('keeps the newer copy of each record', async () => {
    const { inventory, garage, drill } = await createWorkshop();
    const target = await copyInventory(inventory);
    await editThing(inventory, garage, { name: 'Workshop' });
    await editThing(target, drill, { name: 'Power drill' });

    await restoreZip(target, await exportZip(inventory));

    expect(
      target.catalog.getAllThings('name').map(thing => thing.name),
    ).toEqual(['Power drill', 'Workshop']);
  });

  test('deletes nothing that the backup has in Recently deleted', async () => {
    const { inventory, drill } = await createWorkshop();
    const target = await copyInventory(inventory);
    await deleteThings(inventory, [drill.id], 'parent');

    await restoreZip(target, await exportZip(inventory));

    expect(target.catalog.getThing(drill.id)).toBeDefined();
  });

  test('brings a deleted Thing back with the edits made after the backup', async () => {
    const { inventory, drill } = await createWorkshop();
    const zip = await exportZip(inventory);
    await editThing(inventory, drill, { name: 'Power drill' });
    await deleteThings(inventory, [drill.id], 'parent');

    await restoreZip(inventory, zip);

    expect(inventory.catalog.getThing(drill.id)?.name).toBe('Power drill');
  });

  test('brings a purged Thing back with a stamp that outlasts its deletion', async () => {
    const { inventory, drill } = await createWorkshop();
    const { files } = await readContent(inventory);
    const zip = await exportZip(inventory);
    await deleteThings(inventory, [drill.id], 'parent');
    await purgeThings(inventory, [drill.id]);
    const tombstone = await selectRecord(
      inventory.database,
      'tombstones',
      drill.id,
    );

    await restoreZip(inventory, zip);

    expect(
      inventory.catalog.getThing(drill.id)!.updatedAt > tombstone!.updatedAt,
    ).toBe(true);
    expect((await readContent(inventory)).files).toEqual(files);
  });

  test('brings a removed photo back', async () => {
    const { inventory, drill, photo } = await createWorkshop();
    const zip = await exportZip(inventory);
    await deleteAttachments(inventory, [photo.id]);

    await restoreZip(inventory, zip);

    expect(inventory.catalog.getThing(drill.id)?.cover).toMatchObject({
      id: photo.id,
      hasFile: true,
    });
  });

  test('keeps a tag on the Thing that it is linked to here', async () => {
    const zip = await exportZip((await createWorkshop()).inventory);
    const target = await createTestInventory();
    const saw = await addThing(target, 'Saw');
    await saveTagLink(target, { thingId: saw.id, tagUid: '04A1B2C3D4E5F6' });

    await restoreZip(target, zip);

    expect(await selectRecords(target.database, 'tagLinks')).toMatchObject([
      { thingId: saw.id },
    ]);
  });

  test('resolves moves that together form a cycle', async () => {
    const inventory = await createTestInventory();
    const bag = await addThing(inventory, 'Bag', { kind: 'container' });
    const box = await addThing(inventory, 'Box', { kind: 'container' });
    const target = await copyInventory(inventory);
    await editThing(inventory, bag, { parentId: box.id });
    await editThing(target, box, { parentId: bag.id });

    await restoreZip(target, await exportZip(inventory));

    expect(target.catalog.formatPath(box.id)).toBe('Bag › Box');
  });
});

describe('a failed restore', () => {
  test('leaves no file when the Things exceed the limit', async () => {
    const zip = await exportZip((await createWorkshop()).inventory);
    const target = await createTestInventory();
    await target.runTransaction(transaction =>
      transaction.setMetadata({ thingLimit: 1 }),
    );

    await expect(restoreZip(target, zip)).rejects.toThrow(ThingLimitError);

    expect(await readContent(target)).toEqual({
      records: [[], [], [], []],
      files: {},
    });
  });

  test('leaves no file when the disk fills up', async () => {
    const zip = await exportZip((await createWorkshop()).inventory);
    const target = await createTestInventory();
    jest
      .spyOn(target.imageResizer, 'resizeImage')
      .mockRejectedValue(new StorageFullError());

    await expect(restoreZip(target, zip)).rejects.toThrow(StorageFullError);

    expect(await readContent(target)).toEqual({
      records: [[], [], [], []],
      files: {},
    });
  });
});
