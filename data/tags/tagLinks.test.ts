import type { Inventory } from '@data/inventory/Inventory';
import { purgeThings } from '@data/things/deletedThings';
import { deleteThings } from '@data/things/deleteThings';
import { addThing, createTestInventory } from '@test/support/testInventory';

import {
  findLinkOfTag,
  findThingIdOfTag,
  saveTagLink,
  unlinkTag,
} from './tagLinks';
import { createTagUris } from './thingLinks';

const UID = '04A1B2C3D4E5F6';
const OTHER_UID = '04FFFFFFFFFFFF';

let inventory: Inventory;
let drillId: string;
let drillUris: string[];

beforeEach(async () => {
  inventory = await createTestInventory();
  drillId = (await addThing(inventory, 'Drill')).id;
  drillUris = createTagUris(drillId, null);
});

function scanTag(uid: string, uris: string[]) {
  return findThingIdOfTag(inventory.database, { uid, uris }, null);
}

describe('a tag with a fixed UID', () => {
  beforeEach(() => saveTagLink(inventory, { tagUid: UID, thingId: drillId }));

  test('finds its Thing', async () => {
    expect(await scanTag(UID, drillUris)).toBe(drillId);
  });

  test('finds its Thing by UID when the payload is foreign', async () => {
    expect(await scanTag(UID, ['https://example.com/'])).toBe(drillId);
  });

  test('finds nothing after unlinking, although its payload remains', async () => {
    await unlinkTag(inventory, drillId);

    expect(await scanTag(UID, drillUris)).toBeNull();
  });

  test('finds nothing after its Thing gets another tag', async () => {
    await saveTagLink(inventory, { tagUid: OTHER_UID, thingId: drillId });

    expect(await scanTag(UID, drillUris)).toBeNull();
  });

  test('leaves its former Thing without a tag when it is relinked', async () => {
    const saw = await addThing(inventory, 'Saw');

    await saveTagLink(inventory, { tagUid: UID, thingId: saw.id });

    expect(inventory.catalog.getThing(drillId)?.hasTag).toBe(false);
  });

  test('still names its Thing after a permanent deletion', async () => {
    await deleteThings(inventory, [drillId], 'topLevel');
    await purgeThings(inventory, [drillId]);

    expect(await scanTag(UID, drillUris)).toBe(drillId);
  });
});

describe('a tag with a random UID', () => {
  beforeEach(() =>
    saveTagLink(inventory, { tagUid: '08111111', thingId: drillId }),
  );

  test('finds its Thing by payload', async () => {
    expect(await scanTag('08222222', drillUris)).toBe(drillId);
  });

  test('is never matched by UID', async () => {
    expect(await scanTag('08111111', [])).toBeNull();
  });

  test('leaves its former Thing without a tag when it is relinked', async () => {
    const saw = await addThing(inventory, 'Saw');
    const tag = { uid: '08222222', uris: drillUris };
    const link = await findLinkOfTag(inventory.database, tag, null);

    await saveTagLink(inventory, {
      tagUid: tag.uid,
      thingId: saw.id,
      replacedLinkId: link?.id,
    });

    expect(inventory.catalog.getThing(drillId)?.hasTag).toBe(false);
  });
});

test('refuses to link a deleted Thing', async () => {
  await deleteThings(inventory, [drillId], 'topLevel');

  await expect(
    saveTagLink(inventory, { tagUid: UID, thingId: drillId }),
  ).rejects.toThrow('This Thing was deleted');
});
