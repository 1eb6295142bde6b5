import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { useTheme } from '@app/theme/useTheme';

import { AttachmentThumbnail } from '../AttachmentThumbnail';

/** The thumbnail of a file that cannot upload, with a crossed-out cloud. */
export function BlockedThumbnail(
  props: ComponentProps<typeof AttachmentThumbnail>,
): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.thumbnail}>
      <AttachmentThumbnail {...props} />
      <View style={[styles.badge, { backgroundColor: colors.warning }]}>
        <Icon name="cloud-off-outline" size={14} color="warningSoft" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'flex-start', marginTop: 4 },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: 4,
    borderRadius: 11,
  },
});
