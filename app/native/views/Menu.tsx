import { type ReactElement, useRef } from 'react';
import { Platform, View } from 'react-native';
import {
  type MenuAction as NativeMenuAction,
  type MenuComponentRef,
  MenuView,
} from '@react-native-menu/menu';

import type { MenuAction, MenuProps } from '@app/services/NativeViews';

function toNativeAction({
  id,
  label,
  isSelected,
  isDestructive = false,
}: MenuAction): NativeMenuAction {
  return {
    id,
    title: label,
    attributes: { destructive: isDestructive },
    // Android draws a check box for any action that has a state.
    ...(isSelected !== undefined && { state: isSelected ? 'on' : 'off' }),
  };
}

export function Menu({
  accessibilityLabel,
  actions,
  children,
}: MenuProps): ReactElement {
  const menuRef = useRef<MenuComponentRef>(null);
  return (
    <MenuView
      ref={menuRef}
      actions={actions.map(toNativeAction)}
      onPressAction={({ nativeEvent }) =>
        actions.find(({ id }) => id === nativeEvent.event)?.onSelect()
      }
    >
      <View
        accessible
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        // VoiceOver opens the menu with a synthetic touch; TalkBack sends only an action.
        {...(Platform.OS === 'android' && {
          accessibilityActions: [{ name: 'activate' }],
          onAccessibilityAction: () => menuRef.current?.show(),
        })}
      >
        {children}
      </View>
    </MenuView>
  );
}
