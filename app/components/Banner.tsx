import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { TONES } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  /** Like `leading`, it yields its width to large text. */
  icon?: IconName;
  leading?: ReactNode;
  /** Makes the whole banner a button with a chevron. */
  onPress?(): void;
  /** The first action is the primary one. */
  actions?: { label: string; onPress(): void; isDisabled?: boolean }[];
  /** Content between the message and the actions. */
  children?: ReactNode;
  /** Announces the banner when it appears. For the result of a user's action. */
  isAlert?: boolean;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  leading,
  onPress,
  actions = [],
  children,
  isAlert = false,
}: BannerProps): ReactElement {
  const { colors, radii, isLargeText } = useTheme();
  const { background, foreground } = TONES[tone];
  const label = [title, message].filter(Boolean).join('. ');
  const style = [
    styles.banner,
    { backgroundColor: colors[background], borderRadius: radii.group },
  ];
  useAnnouncement(isAlert ? label : null);

  const summary = (
    <View style={styles.summary}>
      {!isLargeText && leading}
      {!isLargeText && icon && (
        <Icon name={icon} size={24} color={foreground} />
      )}
      <View style={styles.text}>
        {title ? (
          <Text
            variant="cardName"
            color={tone === 'neutral' ? 'text' : foreground}
          >
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="subtitle">{message}</Text> : null}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={() => onPress()} style={style}>
        {summary}
      </Touchable>
    );
  }
  return (
    <View role={isAlert ? 'alert' : undefined} style={style}>
      {summary}
      {children}
      {actions.length > 0 && (
        <View style={[styles.actions, !isLargeText && styles.actionsInRow]}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              size="medium"
              variant={index === 0 ? 'primary' : 'neutral'}
              style={!isLargeText && styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  actions: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  action: { flexGrow: 1, flexShrink: 1 },
  actionsInRow: { flexDirection: 'row' },
});
