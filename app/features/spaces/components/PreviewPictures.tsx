import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThingPicture } from '@app/components/ThingPicture';
import { useIsNarrow } from '@app/features/things/hooks/useIsNarrow';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';
import { pickPreviewItems } from '@data/things/spaceTree';

/** A few thumbnails of what a space holds. Large text takes their room. */
export function PreviewPictures({
  things,
}: {
  things: readonly ThingSummary[];
}): ReactElement | null {
  const { isLargeText } = useTheme();
  const count = useIsNarrow() ? 2 : 3;
  const items = useMemo(() => pickPreviewItems(things, count), [things, count]);
  if (isLargeText) {
    return null;
  }
  return (
    <View style={styles.pictures}>
      {items.map(item => (
        <ThingPicture
          key={item.id}
          thing={item}
          size={32}
          style={styles.picture}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: SPACING.xs },
  picture: { borderRadius: 8 },
});
