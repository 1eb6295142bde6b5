import { act, waitFor } from '@testing-library/react-native';

import type { Inventory } from '@data/inventory/Inventory';
import { saveTagLink } from '@data/tags/tagLinks';
import { createTagUris } from '@data/tags/thingLinks';
import type { FakeTag } from '@dev/fakes/FakeNfc';

import type { TestServices } from './createTestServices';

export function createBlankTag(): FakeTag {
  return { uid: '04B00000000001', uris: [] };
}

export async function createLinkedTag(
  inventory: Inventory,
  thingId: string,
): Promise<FakeTag> {
  const uid = `04${thingId.slice(-12).toUpperCase()}`;
  await saveTagLink(inventory, { tagUid: uid, thingId });
  return { uid, uris: createTagUris(thingId, null) };
}

/** Holds a tag to the phone as soon as the app waits for one. */
export async function presentTag({ nfc }: TestServices, tag: FakeTag) {
  await waitFor(() => expect(nfc.isWaiting).toBe(true));
  await act(async () => nfc.presentTag(tag));
}
