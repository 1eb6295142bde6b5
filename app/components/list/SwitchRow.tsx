import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';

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

export function SwitchRow({
  isOn,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={isOn}
          onValueChange={onChange}
          disabled={props.isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: colors.accentMuted }}
          thumbColor={MEDIA_COLORS.foreground}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { alignSelf: 'center' },
});
