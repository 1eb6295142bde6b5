import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';

import type { TabDefinition } from './tabs';

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  overdueCount: number;
  onPress(): void;
}

const MAX_BADGE_COUNT = 99;

export function TabButton({
  tab,
  isSelected,
  overdueCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors, isAndroid, fontScale } = useTheme();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        overdueCount > 0 ? `${tab.title}, ${overdueCount} overdue` : tab.title
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.title}
      onPress={onPress}
      style={[
        styles.tab,
        isAndroid && styles.androidTab,
        fontScale > 1 && styles.labelWidthTab,
      ]}
    >
      <View
        style={[
          styles.iconBox,
          isAndroid && styles.androidIconBox,
          isAndroid && isSelected && { backgroundColor: colors.accentSoft },
        ]}
      >
        <Icon
          name={isSelected ? tab.activeIcon : tab.icon}
          size={24}
          color={color}
        />
        {overdueCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <Text variant="tab" weight="700" color="surface">
              {overdueCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : overdueCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="tab"
        weight={isSelected ? '600' : '500'}
        color={color}
        numberOfLines={1}
      >
        {tab.title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    minHeight: 49,
    paddingTop: 6,
  },
  androidTab: { gap: 4, paddingTop: 12, paddingBottom: 10 },
  labelWidthTab: { flexBasis: 'auto' },
  iconBox: {
    width: 64,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
  androidIconBox: { height: 32, borderRadius: 16 },
  badge: {
    position: 'absolute',
    top: -2,
    left: 39,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
