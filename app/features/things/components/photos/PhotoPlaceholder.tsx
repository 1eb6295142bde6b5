import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { LoadingState } from '@app/components/LoadingState';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import type { AttachmentUri } from '@data/hooks/useAttachmentUri';

/** Stands in for a photo that is in the cloud only. */
export function PhotoPlaceholder({
  status,
  retryDownload,
}: Omit<AttachmentUri, 'uri'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.placeholder, { backgroundColor: colors.fill }]}>
      {status === 'downloading' ? (
        <LoadingState message="Downloading photo…" />
      ) : (
        <Touchable onPress={() => retryDownload()} style={styles.retry}>
          <Icon name="cloud-download-outline" size={44} />
          <Text
            color="textSecondary"
            align="center"
            variant="navigation"
            weight="400"
          >
            This photo isn’t on this device yet.
          </Text>
          <Text variant="navigation" color="accent">
            Try again
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', paddingTop: SPACING.xxl },
  retry: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.xxl },
});
