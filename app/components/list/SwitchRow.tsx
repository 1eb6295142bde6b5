import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { MEDIA_COLORS } from '@data/design/tokens';

import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, since the platform's switch is lower than a touch target. */
export function SwitchRow({
  isOn,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={props.title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch
            value={isOn}
            disabled={props.isDisabled}
            trackColor={{ false: colors.outline, true: colors.accentMuted }}
            thumbColor={MEDIA_COLORS.foreground}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { pointerEvents: 'none' },
});
