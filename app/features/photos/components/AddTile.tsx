import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@app/components/Icon';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';

import { tileStyles } from './tileStyles';

interface AddTileProps {
  icon: IconName;
  label: string;
  /** Allows a larger label, when there are no photos beside it. */
  isWide: boolean;
  onPress(): void;
}

export function AddTile({
  icon,
  label,
  isWide,
  onPress,
}: AddTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        tileStyles.tile,
        styles.addTile,
        { backgroundColor: colors.accentSoft },
      ]}
    >
      <Icon name={icon} size={24} color="accent" />
      <Text variant={isWide ? 'badge' : 'tab'} weight="600" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  addTile: { flexGrow: 1, gap: 2 },
});
