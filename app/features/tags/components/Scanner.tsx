import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@app/components/SegmentedControl';
import { usePreferences, useUpdatePreferences } from '@app/redux/hooks';
import type { Preferences } from '@app/redux/preferencesSlice';
import { useServices } from '@app/services/useServices';
import { SPACING } from '@data/design/tokens';

import { LabelScanner } from './LabelScanner';
import { TagScanner } from './TagScanner';

interface ScannerProps {
  /** The Thing may be deleted, or unknown on this device. */
  onThing(thingId: string): void;
  onUnlinkedTag(): void;
}

type Source = Preferences['scanSource'];

const SOURCES = [
  { value: 'tag', label: 'NFC tag' },
  { value: 'label', label: 'QR label' },
] satisfies { value: Source; label: string }[];

/** Reads tags or labels while it is mounted. It starts on the last choice, or on labels without NFC. */
export function Scanner({
  onThing,
  onUnlinkedTag,
}: ScannerProps): ReactElement {
  const { nfc } = useServices();
  const [initialSource] = useState(usePreferences().scanSource);
  const updatePreferences = useUpdatePreferences();
  const [source, setSource] = useState<Source | null>(null);

  useEffect(() => {
    nfc.getAvailability().then(
      availability =>
        setSource(availability === 'unavailable' ? 'label' : initialSource),
      () => setSource('label'),
    );
  }, [nfc, initialSource]);

  function chooseSource(scanSource: Source): void {
    setSource(scanSource);
    updatePreferences({ scanSource });
  }

  return (
    <View style={styles.scanner}>
      {source && (
        <SegmentedControl<Source>
          label="What to scan"
          segments={SOURCES}
          value={source}
          onChange={chooseSource}
        />
      )}
      {source === 'tag' && (
        <TagScanner
          onScan={thingId =>
            thingId === null ? onUnlinkedTag() : onThing(thingId)
          }
        />
      )}
      {source === 'label' && <LabelScanner onScan={onThing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the usual height, so that a sheet does not grow as it opens.
  scanner: { gap: SPACING.lg, minHeight: 280 },
});
