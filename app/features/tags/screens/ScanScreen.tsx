import { type ReactElement, useState } from 'react';

import { Button } from '@app/components/Button';
import { SheetScreen } from '@app/components/screen/SheetScreen';
import { useOpenForResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';
import { useCloseAndOpen } from '@app/navigation/useCloseAndOpen';

import { Scanner } from '../components/Scanner';
import { TagNotice } from '../components/TagNotice';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const closeAndOpen = useCloseAndOpen();
  const openForResult = useOpenForResult();
  const [isTagUnlinked, setIsTagUnlinked] = useState(false);

  async function chooseThing(): Promise<void> {
    const thingId = await openForResult('ThingPicker', undefined);
    if (thingId) {
      navigation.replace('LinkTag', { thingId });
    }
  }

  return (
    <SheetScreen title="Scan">
      {isTagUnlinked ? (
        <>
          <TagNotice
            icon="tag-plus-outline"
            color="accent"
            title="This tag isn't linked. Link it to a Thing?"
            advice="Choose the Thing, then hold the tag near your phone again."
          />
          <Button label="Choose a Thing" onPress={chooseThing} />
        </>
      ) : (
        <Scanner
          onThing={thingId => closeAndOpen('ThingDetail', { thingId })}
          onUnlinkedTag={() => setIsTagUnlinked(true)}
        />
      )}
      <Button
        label="Cancel"
        variant="tonal"
        onPress={() => navigation.goBack()}
      />
    </SheetScreen>
  );
}
