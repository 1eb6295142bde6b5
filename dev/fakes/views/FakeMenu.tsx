import { type ReactElement, useRef, useState } from 'react';
import type { View } from 'react-native';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { MenuProps } from '@app/services/NativeViews';
import { useTheme } from '@app/theme/useTheme';

const MENU_WIDTH = 240;
const ROW_HEIGHT = 44;
const MARGIN = 8;
const MAX_HEIGHT = ROW_HEIGHT * 9.5;

export function FakeMenu({
  accessibilityLabel,
  actions,
  children,
}: MenuProps): ReactElement {
  const { colors, isAndroid } = useTheme();
  const window = useWindowDimensions();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState({ x: 0, top: 0, bottom: 0 });

  function openMenu(): void {
    anchorRef.current?.measureInWindow((x, y, _width, height) =>
      setAnchor({ x, top: y, bottom: y + height }),
    );
    setIsOpen(true);
  }

  const height = Math.min(actions.length * ROW_HEIGHT, MAX_HEIGHT);
  const fitsBelow = anchor.bottom + height + MARGIN < window.height;
  const position = {
    left: Math.min(anchor.x, window.width - MENU_WIDTH - MARGIN),
    top: fitsBelow
      ? anchor.bottom + MARGIN / 2
      : Math.max(MARGIN, anchor.top - height - MARGIN / 2),
  };

  return (
    <>
      <Pressable
        ref={anchorRef}
        role="button"
        aria-label={accessibilityLabel}
        onPress={openMenu}
      >
        {children}
      </Pressable>
      {isOpen && (
        <Modal transparent onRequestClose={() => setIsOpen(false)}>
          <Pressable
            role="button"
            aria-label="Close menu"
            onPress={() => setIsOpen(false)}
            style={StyleSheet.absoluteFill}
          />
          <ScrollView
            role="menu"
            style={[
              styles.menu,
              position,
              {
                backgroundColor: colors.surface,
                borderRadius: isAndroid ? 4 : 13,
              },
            ]}
          >
            {actions.map((action, index) => (
              <Touchable
                key={action.id}
                feedback="highlight"
                role="menuitem"
                aria-label={action.label}
                aria-selected={action.isSelected}
                onPress={() => {
                  setIsOpen(false);
                  action.onSelect();
                }}
                style={[
                  styles.row,
                  !isAndroid && index > 0 && styles.separated,
                  { borderColor: colors.separator },
                ]}
              >
                <Text
                  color={action.isDestructive ? 'danger' : 'text'}
                  style={styles.label}
                >
                  {action.label}
                </Text>
                {action.isSelected && (
                  <Icon name="check" size={18} color="text" />
                )}
              </Touchable>
            ))}
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    maxHeight: MAX_HEIGHT,
    boxShadow:
      '0 0 0 1px rgba(128, 128, 128, 0.2), 0 8px 36px rgba(0, 0, 0, 0.26)',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  separated: { borderTopWidth: StyleSheet.hairlineWidth },
  label: { flex: 1 },
});
