import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import type { ColorName } from '@data/design/tokens';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconCircleProps {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
  glyphSize?: number;
}

interface IconButtonProps extends IconCircleProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The look of an IconButton without its press handling, for a menu's anchor. */
export function IconCircle({
  icon,
  color = 'text',
  background,
  glyphSize = 24,
}: IconCircleProps): ReactElement {
  const { colors, minTouchSize } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: minTouchSize, height: minTouchSize },
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={glyphSize} color={color} />
    </View>
  );
}

export function IconButton({
  label,
  onPress,
  isDisabled = false,
  style,
  color,
  ...circleProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <IconCircle {...circleProps} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
