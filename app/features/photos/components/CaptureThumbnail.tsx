import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@app/components/Badge';
import { Picture } from '@app/components/Picture';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { MEDIA_COLORS } from '@data/design/tokens';
import { formatCount } from '@data/values/formatCount';

interface CaptureThumbnailProps {
  uri: string | null;
  photoCount: number;
}

/** The latest photo, with the number taken so far. */
export function CaptureThumbnail({
  uri,
  photoCount,
}: CaptureThumbnailProps): ReactElement {
  const label = `${formatCount(photoCount, 'photo')} taken`;
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label}>
      <Picture uri={uri} size={52} style={styles.picture} />
      <Badge label={String(photoCount)} tone="accent" style={styles.count} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderWidth: 2, borderColor: MEDIA_COLORS.foreground },
  count: { position: 'absolute', top: -8, right: -8 },
});
