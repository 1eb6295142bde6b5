import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  trailing,
  style,
}: SearchFieldProps): ReactElement {
  const { colors, isAndroid, isLargeText } = useTheme();
  return (
    <View
      style={[
        styles.field,
        isAndroid ? styles.android : styles.ios,
        { backgroundColor: colors.fill },
        style,
      ]}
    >
      <Icon
        name="magnify"
        size={isAndroid ? 24 : 20}
        color={isAndroid ? 'text' : 'textSecondary'}
      />
      <Input
        role="searchbox"
        aria-label={placeholder}
        // The full text does not fit the field at large sizes.
        placeholder={isLargeText ? 'Search' : placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, isAndroid && styles.androidInput]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          glyphSize={20}
          label="Clear text"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center' },
  ios: { minHeight: 44, borderRadius: 12, paddingLeft: SPACING.md },
  android: {
    minHeight: 56,
    borderRadius: 28,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACING.sm },
  androidInput: { paddingLeft: SPACING.lg },
});
