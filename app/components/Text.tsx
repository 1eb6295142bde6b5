import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as NativeText } from 'react-native';

import { MAX_FONT_SCALES } from '@app/theme/createTheme';
import { useTheme } from '@app/theme/useTheme';
import type { ColorName, FontWeight, TypeVariant } from '@data/design/tokens';

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
