import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import type { ColorName, FontWeight } from '@data/design/tokens';
import { SPACING } from '@data/design/tokens';

import { Text } from '../Text';
import type { TouchableProps } from '../Touchable';
import { Touchable } from '../Touchable';
import { Separator } from './Separator';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-busy'
> {
  title: string;
  titleColor?: ColorName;
  titleWeight?: FontWeight;
  /** A small label above the title. */
  overline?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  value?: string;
  /** Truncates the title and the subtitle. Large text gets twice the lines. */
  numberOfLines?: number;
  /** Lets the user copy the title and the value. */
  isSelectable?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Content below the title. */
  children?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  isDisabled?: boolean;
  /** Turn it off for the first row outside a ListGroup. */
  hasSeparator?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor = 'text',
  titleWeight,
  overline,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  numberOfLines,
  isSelectable,
  leading,
  trailing,
  children,
  onPress,
  onLongPress,
  isDisabled = false,
  hasSeparator = true,
  accessibilityLabel,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const lineCount = numberOfLines && numberOfLines * (isLargeText ? 2 : 1);
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.body}>
        {hasSeparator && <Separator inset={0} />}
        <View style={styles.main}>
          <View style={!isLargeText && styles.titleAndValue}>
            <View style={styles.titles}>
              {overline ? (
                <Text variant="caption" color="textSecondary">
                  {overline}
                </Text>
              ) : null}
              <Text
                color={isDisabled ? 'textSecondary' : titleColor}
                selectable={isSelectable}
                weight={titleWeight}
                numberOfLines={lineCount}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="caption"
                  color={subtitleColor}
                  numberOfLines={lineCount}
                >
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {value ? (
              <Text
                selectable={isSelectable}
                color="textSecondary"
                style={!isLargeText && styles.value}
              >
                {value}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      feedback="highlight"
      aria-label={
        accessibilityLabel ??
        [overline, title, subtitle, value].filter(Boolean).join(', ')
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.row, style]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: 48,
    paddingLeft: SPACING.lg,
    gap: SPACING.md,
  },
  leading: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  main: { flex: 1, gap: SPACING.sm, paddingVertical: 10 },
  titleAndValue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '68%', textAlign: 'right' },
});
