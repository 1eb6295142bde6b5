import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/list/ListRow';
import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';

interface MenuRowProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Draws the chosen option without the accent color. */
  isMuted?: boolean;
  onChange(value: Value): void;
}

/** A row that opens the platform's pull-down menu of `options`. */
export function MenuRow<Value extends string>({
  title,
  subtitle,
  options,
  value,
  isMuted = false,
  onChange,
}: MenuRowProps<Value>): ReactElement {
  const { Menu } = useServices().views;
  const { isAndroid, isLargeText } = useTheme();
  const color = isMuted ? 'textSecondary' : 'accent';
  const valueText = options.find(option => option.value === value)?.label;
  const actions = options.map(option => ({
    id: option.value,
    label: option.label,
    isSelected: option.value === value,
    onSelect: () => onChange(option.value),
  }));
  const selection = (
    <View style={[styles.selection, !isLargeText && styles.besideTitle]}>
      <Text color={color} weight="500" numberOfLines={2} style={styles.label}>
        {valueText}
      </Text>
      <Icon
        name={isAndroid ? 'menu-down' : 'unfold-more-horizontal'}
        color={color}
      />
    </View>
  );
  return (
    <Menu accessibilityLabel={`${title}, ${valueText}`} actions={actions}>
      <ListRow
        title={title}
        subtitle={subtitle}
        numberOfLines={1}
        trailing={!isLargeText && selection}
      >
        {isLargeText && selection}
      </ListRow>
    </Menu>
  );
}

const styles = StyleSheet.create({
  selection: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  besideTitle: { maxWidth: '60%' },
  label: { flexShrink: 1 },
});
