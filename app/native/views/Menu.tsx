import { type ReactElement, useRef } from 'react';
import { type AccessibilityProps, Platform, View } from 'react-native';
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
  const isAndroid = Platform.OS === 'android';
  const buttonProps: AccessibilityProps = {
    accessible: true,
    accessibilityRole: 'button',
    accessibilityLabel,
  };
  return (
    <MenuView
      ref={menuRef}
      actions={actions.map(toNativeAction)}
      onPressAction={({ nativeEvent }) =>
        actions.find(({ id }) => id === nativeEvent.event)?.onSelect()
      }
      // VoiceOver reads the menu view as one element, and does not reach its children.
      {...(!isAndroid && buttonProps)}
    >
      {isAndroid ? (
        <View
          {...buttonProps}
          // TalkBack sends an action instead of the touch that opens the menu.
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => menuRef.current?.show()}
        >
          {children}
        </View>
      ) : (
        children
      )}
    </MenuView>
  );
}
