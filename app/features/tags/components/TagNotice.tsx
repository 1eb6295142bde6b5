import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconTileProps } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

interface TagNoticeProps extends Pick<IconTileProps, 'icon' | 'color'> {
  title: string;
  advice: string;
}

const TILE_SIZE = 72;

/** An outcome that takes the place of TagRings. */
export function TagNotice({
  icon,
  color,
  title,
  advice,
}: TagNoticeProps): ReactElement {
  const { isLargeText } = useTheme();
  useAnnouncement(`${title}. ${advice}`);
  return (
    <View role="alert" style={styles.notice}>
      {!isLargeText && (
        <IconTile
          icon={icon}
          color={color}
          size={TILE_SIZE}
          glyphSize={36}
          style={styles.tile}
        />
      )}
      <Text weight="600" align="center">
        {title}
      </Text>
      <Text variant="subtitle" color="textSecondary" align="center">
        {advice}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: { borderRadius: TILE_SIZE / 2, marginBottom: SPACING.sm },
});
