import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@app/components/SegmentedControl';
import { useServices } from '@app/services/useServices';
import { SPACING } from '@data/design/tokens';

import { LabelScanner } from './LabelScanner';
import { TagScanner } from './TagScanner';

interface ScannerProps {
  /** The Thing may be deleted, or unknown on this device. */
  onThing(thingId: string): void;
  onUnlinkedTag(): void;
}

type Source = 'tag' | 'label';

const SOURCES = [
  { value: 'tag', label: 'NFC tag' },
  { value: 'label', label: 'QR label' },
] satisfies { value: Source; label: string }[];

/** Reads tags or labels while it is mounted. A phone without NFC starts on labels. */
export function Scanner({
  onThing,
  onUnlinkedTag,
}: ScannerProps): ReactElement {
  const { nfc } = useServices();
  const [source, setSource] = useState<Source | null>(null);

  useEffect(() => {
    nfc.getAvailability().then(
      availability =>
        setSource(availability === 'unavailable' ? 'label' : 'tag'),
      () => setSource('label'),
    );
  }, [nfc]);

  return (
    <View style={styles.scanner}>
      {source && (
        <SegmentedControl<Source>
          label="What to scan"
          segments={SOURCES}
          value={source}
          onChange={setSource}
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
