import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { Scanner } from '@app/features/tags/components/Scanner';
import { useTheme } from '@app/theme/useTheme';
import type { Catalog } from '@data/catalog/Catalog';
import { SPACING } from '@data/design/tokens';
import { useInventory } from '@data/hooks/useInventory';
import { classifyScan, type ScanOutcome } from '@data/things/contentsCheck';

type Notice = Pick<ComponentProps<typeof Banner>, 'tone' | 'message'>;

const UNLINKED_NOTICE: Notice = {
  tone: 'warning',
  message: 'This tag isn’t linked. Tap its Thing in the list instead.',
};

function describeOutcome(
  catalog: Catalog,
  outcome: ScanOutcome,
): Notice | null {
  if (outcome.status === 'unknown') {
    return {
      tone: 'warning',
      message: 'That Thing was deleted, or isn’t on this device.',
    };
  }
  const { name, parentId } = outcome.thing;
  switch (outcome.status) {
    case 'child':
      return { tone: 'accent', message: `Found “${name}”.` };
    case 'nested':
      return {
        tone: 'accent',
        message: `“${name}” belongs in ${catalog.formatPath(parentId)}.`,
      };
    case 'mislocated':
      // MislocatedGroup shows it, with its Move button.
      return null;
    case 'unfit':
      return {
        tone: 'warning',
        message: `That’s “${name}”. Scan the Things inside.`,
      };
  }
}

interface ScanPanelProps {
  parentId: string;
  onFound(thingId: string): void;
}

/** The scanner, closed until it is asked for, with the result of the latest scan. */
export function ScanPanel({ parentId, onFound }: ScanPanelProps): ReactElement {
  const inventory = useInventory();
  const { colors, radii } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [notice, setNotice] = useState<Notice | null>(null);

  function handleThing(thingId: string): void {
    const outcome = classifyScan(inventory.catalog, parentId, thingId);
    setNotice(describeOutcome(inventory.catalog, outcome));
    if (outcome.status === 'child' || outcome.status === 'mislocated') {
      onFound(thingId);
    }
  }

  function closeScanner(): void {
    setIsOpen(false);
    setNotice(null);
  }

  if (!isOpen) {
    return (
      <Button
        label="Scan tags or labels"
        icon="qrcode-scan"
        variant="tonal"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, borderRadius: radii.group },
        ]}
      >
        <Scanner
          onThing={handleThing}
          onUnlinkedTag={() => setNotice(UNLINKED_NOTICE)}
        />
        <Button
          label="Stop scanning"
          variant="text"
          size="medium"
          onPress={closeScanner}
        />
      </View>
      {notice && <Banner isAlert {...notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, paddingBottom: SPACING.xs },
});
