import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import { useTheme } from '@app/theme/useTheme';
import { useDueEntries } from '@data/hooks/useMaintenanceQueries';
import { useToday } from '@data/hooks/useToday';
import { isOverdue } from '@data/maintenance/dueEntries';

import { TabButton } from './TabButton';
import { TABS } from './tabs';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors, isAndroid } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const today = useToday();
  const overdueCount = (useDueEntries().data ?? []).filter(entry =>
    isOverdue(entry.nextDue, today),
  ).length;

  function selectTab(route: { key: string; name: string }): void {
    // The selected tab's stack pops to its root on this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        !isAndroid && styles.iosBar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.separator,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        return (
          tab && (
            <TabButton
              key={route.key}
              tab={tab}
              isSelected={index === state.index}
              overdueCount={tab.rootRoute === 'Maintenance' ? overdueCount : 0}
              onPress={() => selectTab(route)}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  iosBar: { borderTopWidth: StyleSheet.hairlineWidth },
});
