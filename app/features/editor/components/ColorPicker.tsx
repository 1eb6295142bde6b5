import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import capitalize from 'lodash/capitalize';

import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';
import type { ThingColor } from '@data/records/thing';
import { THING_COLORS } from '@data/records/thing';

interface ColorPickerProps {
  value: ThingColor;
  onChange(color: ThingColor): void;
}

export function ColorPicker({
  value,
  onChange,
}: ColorPickerProps): ReactElement {
  const { palette } = useTheme();
  return (
    <ScrollView
      role="radiogroup"
      aria-label="Color"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {THING_COLORS.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-label={capitalize(color)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View
            style={[
              styles.ring,
              color === value && { borderColor: palette[color].glyph },
            ]}
          >
            <View
              style={[
                styles.swatch,
                {
                  backgroundColor: palette[color].glyph,
                  borderColor: palette[color].tile,
                },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
  target: {
    flexGrow: 1,
    width: 44,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 18,
    borderColor: 'transparent',
  },
  swatch: { width: 28, height: 28, borderRadius: 14, borderWidth: 7 },
});
