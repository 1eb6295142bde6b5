import { type ReactElement, useState } from 'react';

import { Button } from '@app/components/Button';
import { SheetScreen } from '@app/components/screen/SheetScreen';
import { Text } from '@app/components/Text';
import { useToast } from '@app/components/toast/useToast';
import type { ScreenProps } from '@app/navigation/routes';
import { useCatalog } from '@data/hooks/useInventory';

import { TagNotice } from '../components/TagNotice';
import { TagSessionStatus } from '../components/TagSessionStatus';
import { TargetThingCard } from '../components/TargetThingCard';
import { useTagWriter } from '../hooks/useTagWriter';

export function LinkTagScreen({
  route,
  navigation,
}: ScreenProps<'LinkTag'>): ReactElement {
  const { thingId } = route.params;
  const thing = useCatalog().getThing(thingId);
  const [replacesTag] = useState(thing?.hasTag);
  const showToast = useToast();
  const { session, prompt, conflictingThing, confirmRelink } = useTagWriter(
    thingId,
    () => {
      navigation.goBack();
      showToast({ message: `Tag linked to “${thing?.name}”` });
    },
  );

  return (
    <SheetScreen
      title="Link tag"
      message={session.isWaiting ? prompt : undefined}
    >
      {conflictingThing ? (
        <>
          <TagNotice
            icon="tag-arrow-right-outline"
            color="yellow"
            title={`Tag already linked to '${conflictingThing.name}' — relink?`}
            advice="A tag opens only one Thing."
          />
          <Button label="Relink" onPress={confirmRelink} />
        </>
      ) : (
        <TagSessionStatus session={session} />
      )}
      {session.problem?.code === 'unavailable' && (
        <Button
          label="Print a QR label"
          onPress={() => navigation.replace('Labels', { thingIds: [thingId] })}
        />
      )}
      {thing && session.isWaiting && <TargetThingCard thing={thing} />}
      {replacesTag && session.isWaiting && (
        <Text variant="caption" color="textSecondary" align="center">
          This replaces the tag it has now.
        </Text>
      )}
      <Button
        label="Cancel"
        variant="tonal"
        onPress={() => navigation.goBack()}
      />
    </SheetScreen>
  );
}
