import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ButtonProps } from '@app/components/Button';
import { Button } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { MEDIA_COLORS, SPACING } from '@data/design/tokens';

interface CameraNoticeProps {
  message: string;
  action?: ButtonProps;
}

export function CameraNotice({
  message,
  action,
}: CameraNoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <Icon
        name="camera-off-outline"
        size={40}
        tint={MEDIA_COLORS.foreground}
      />
      <Text role="alert" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="tonal" size="pill" />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  message: { maxWidth: 300, color: MEDIA_COLORS.foreground },
});
