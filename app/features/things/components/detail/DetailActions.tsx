import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import type { MenuAction } from '@app/services/NativeViews';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';

interface DetailActionsProps {
  thing: ThingSummary;
  isOnPicture: boolean;
  menuActions: MenuAction[];
}

export function DetailActions({
  thing,
  isOnPicture,
  menuActions,
}: DetailActionsProps): ReactElement {
  const { Menu } = useServices().views;
  const { colors, isAndroid, minTouchSize } = useTheme();
  const navigation = useAppNavigation();
  const color = isOnPicture || isAndroid ? 'text' : 'accent';
  return (
    <View style={[styles.actions, isOnPicture ? styles.apart : styles.inBar]}>
      <Touchable
        aria-label="Edit"
        onPress={() =>
          navigation.navigate('ThingEditor', { thingId: thing.id })
        }
        style={[
          styles.edit,
          isOnPicture && styles.pill,
          { minHeight: minTouchSize, backgroundColor: colors.surface },
        ]}
      >
        <Text
          variant="navigation"
          weight={isOnPicture ? '600' : '400'}

          color={color}
        >
          Edit
        </Text>
      </Touchable>
      <Menu accessibilityLabel="More actions" actions={menuActions}>
        <IconCircle
          icon={isAndroid ? 'dots-vertical' : 'dots-horizontal'}
          color={color}
          background="surface"
        />
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  apart: { gap: SPACING.sm },
  inBar: { marginRight: -SPACING.sm },
  edit: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: 999,
  },
  pill: { paddingHorizontal: SPACING.lg },
});
