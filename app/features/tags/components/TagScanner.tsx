import { type ReactElement, useRef } from 'react';

import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import { useInventory } from '@data/hooks/useInventory';
import { findThingIdOfTag } from '@data/tags/tagLinks';

import { useTagSession } from '../hooks/useTagSession';
import { TagSessionStatus } from './TagSessionStatus';

const PROMPT = 'Hold a tag near your phone.';

/** Reads NFC tags. `onScan` gets null for a tag that is not linked. */
export function TagScanner({
  onScan,
}: {
  onScan(thingId: string | null): void;
}): ReactElement {
  const { database } = useInventory();
  const { config, haptics, platform } = useServices();
  const lastThingId = useRef<string | null>(undefined);
  const session = useTagSession({
    prompt: PROMPT,
    handleTag: tag => findThingIdOfTag(database, tag, config.linkDomain),
    onResult(thingId) {
      // Android reads a tag again while it stays near the phone.
      if (thingId !== lastThingId.current) {
        lastThingId.current = thingId;
        haptics.playFeedback('success');
        onScan(thingId);
      }
      // On iOS a session is a system sheet, which would hide the result.
      if (platform === 'android') {
        session.restartSession();
      }
    },
  });
  return (
    <>
      <TagSessionStatus session={session} />
      {session.isWaiting && (
        <Text color="textSecondary" align="center">
          {PROMPT}
        </Text>
      )}
      {!session.isWaiting && !session.problem && (
        <Button label="Scan another tag" onPress={session.restartSession} />
      )}
    </>
  );
}
