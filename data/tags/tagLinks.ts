import { v4 as createUuid } from 'uuid';

import type { Database } from '@data/database/Database';
import { selectRecords } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { TagLink } from '@data/records/tagLink';
import { checkThingIsLive, lookUpThing } from '@data/things/deletedThings';

import { parseThingUrl } from './thingLinks';

interface ScannedTag {
  uid: string;
  uris: string[];
}

/** A tag with such a UID reports a different one each time it is read. */
function isRandomUid(uid: string): boolean {
  return uid.length === 8 && uid.startsWith('08');
}

function listLiveLinks(
  database: Database,
  column: 'tagUid' | 'thingId',
  value: string,
): Promise<TagLink[]> {
  return selectRecords(
    database,
    'tagLinks',
    `WHERE ${column} = ? AND deletedAt IS NULL ORDER BY linkedAt DESC`,
    [value],
  );
}

export async function findLinkOfThing(
  database: Database,
  thingId: string,
): Promise<TagLink | null> {
  const [link] = await listLiveLinks(database, 'thingId', thingId);
  return link ?? null;
}

function getPayloadThingId(
  tag: ScannedTag,
  linkDomain: string | null,
): string | null {
  return (
    tag.uris
      .map(uri => parseThingUrl(uri, linkDomain))
      .find(id => id !== null) ?? null
  );
}

/** Unlinking leaves the URI on a tag, so a payload alone is not a link. */
export async function findLinkOfTag(
  database: Database,
  tag: ScannedTag,
  linkDomain: string | null,
): Promise<TagLink | null> {
  if (!isRandomUid(tag.uid)) {
    const [link] = await listLiveLinks(database, 'tagUid', tag.uid);
    return link ?? null;
  }
  const thingId = getPayloadThingId(tag, linkDomain);
  const link =
    thingId === null ? null : await findLinkOfThing(database, thingId);
  return link && isRandomUid(link.tagUid) ? link : null;
}

/** Returns the id of the tag's Thing, which may be deleted, or null for an unlinked tag. */
export async function findThingIdOfTag(
  database: Database,
  tag: ScannedTag,
  linkDomain: string | null,
): Promise<string | null> {
  const link = await findLinkOfTag(database, tag, linkDomain);
  const payloadThingId = getPayloadThingId(tag, linkDomain);
  if (link || payloadThingId === null) {
    return link?.thingId ?? null;
  }
  // A purge removes the link together with the Thing.
  const { status } = await lookUpThing(database, payloadThingId);
  return status === 'purged' ? payloadThingId : null;
}

interface NewLink {
  tagUid: string;
  thingId: string;
  /** The tag's link before the write, from findLinkOfTag. */
  replacedLinkId?: string;
}

/** Stores a link, and ends the earlier links of both the tag and the Thing. */
export function saveTagLink(
  inventory: Inventory,
  { tagUid, thingId, replacedLinkId = '' }: NewLink,
): Promise<void> {
  return inventory.runTransaction(async transaction => {
    checkThingIsLive(inventory.catalog, thingId);
    const earlierLinks = await selectRecords(
      inventory.database,
      'tagLinks',
      'WHERE deletedAt IS NULL AND (tagUid = ? OR thingId = ? OR id = ?)',
      [tagUid, thingId, replacedLinkId],
    );
    for (const link of earlierLinks) {
      transaction.updateRecord('tagLinks', link, {
        deletedAt: transaction.now,
      });
    }
    transaction.createRecord('tagLinks', {
      id: createUuid(),
      tagUid,
      thingId,
      linkedAt: transaction.now,
    });
  });
}

export function unlinkTag(
  inventory: Inventory,
  thingId: string,
): Promise<void> {
  return inventory.runTransaction(async transaction => {
    for (const link of await listLiveLinks(
      inventory.database,
      'thingId',
      thingId,
    )) {
      transaction.updateRecord('tagLinks', link, {
        deletedAt: transaction.now,
      });
    }
  });
}
