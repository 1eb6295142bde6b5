import { useState } from 'react';

import type { NfcTag } from '@app/services/Nfc';
import { useServices } from '@app/services/useServices';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useInventory } from '@data/hooks/useInventory';
import { findLinkOfTag, saveTagLink } from '@data/tags/tagLinks';
import { createTagUris } from '@data/tags/thingLinks';

import { type TagSession, useTagSession } from './useTagSession';

const LINK_PROMPT =
  'Hold a tag near your phone and keep it still until you feel a tap.';
const RELINK_PROMPT = 'Hold the same tag near your phone again to relink it.';

interface TagWriter {
  session: TagSession;
  prompt: string;
  /** The Thing that already has the presented tag, until the user decides. */
  conflictingThing: ThingSummary | null;
  confirmRelink(): void;
}

/** Writes a Thing's link to the next tag. Another Thing's tag needs `confirmRelink` first. */
export function useTagWriter(thingId: string, onLinked: () => void): TagWriter {
  const inventory = useInventory();
  const {
    config: { linkDomain },
    haptics,
  } = useServices();
  const [conflictingThing, setConflictingThing] = useState<ThingSummary | null>(
    null,
  );
  const [confirmedThingId, setConfirmedThingId] = useState<string | null>(null);
  const prompt = confirmedThingId ? RELINK_PROMPT : LINK_PROMPT;

  /** Resolves with the conflicting Thing, or with null after linking. */
  async function writeTag(tag: NfcTag): Promise<ThingSummary | null> {
    const link = await findLinkOfTag(inventory.database, tag, linkDomain);
    const linkedThing = link && inventory.catalog.getThing(link.thingId);
    if (
      linkedThing &&
      linkedThing.id !== thingId &&
      linkedThing.id !== confirmedThingId
    ) {
      return linkedThing;
    }
    await tag.writeUris(createTagUris(thingId, linkDomain));
    await saveTagLink(inventory, {
      tagUid: tag.uid,
      thingId,
      replacedLinkId: link?.id,
    });
    haptics.playFeedback('success');
    return null;
  }

  const session = useTagSession({
    prompt,
    handleTag: writeTag,
    onResult: linkedThing =>
      linkedThing ? setConflictingThing(linkedThing) : onLinked(),
  });

  function confirmRelink(): void {
    setConfirmedThingId(conflictingThing?.id ?? null);
    setConflictingThing(null);
    session.restartSession();
  }

  return { session, prompt, conflictingThing, confirmRelink };
}
