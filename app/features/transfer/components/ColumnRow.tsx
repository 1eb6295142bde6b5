import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/list/ListRow';
import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { FIELD_LABELS, type ImportField } from '@data/csv/importFields';
import type { ColumnChoice } from '@data/csv/useColumnMapping';

interface ColumnRowProps {
  choice: ColumnChoice;
  onChange(field: ImportField): void;
}

/** A column of the file, with a menu of what it can be imported as. */
export function ColumnRow({ choice, onChange }: ColumnRowProps): ReactElement {
  const { Menu } = useServices().views;
  const { isAndroid, isLargeText } = useTheme();
  const { header, example, field, options } = choice;
  const color =
    field === 'detail' || field === 'ignore' ? 'textSecondary' : 'accent';
  const actions = options.map(({ value, label }) => ({
    id: value,
    label,
    isSelected: value === field,
    onSelect: () => onChange(value),
  }));
  const selection = (
    <View style={styles.selection}>
      <Text color={color} weight="500" style={styles.label}>
        {FIELD_LABELS[field]}
      </Text>
      <Icon
        name={isAndroid ? 'menu-down' : 'unfold-more-horizontal'}
        color={color}
      />
    </View>
  );
  return (
    <Menu
      accessibilityLabel={`${header}, ${FIELD_LABELS[field]}`}
      actions={actions}
    >
      <ListRow
        title={header}
        subtitle={example}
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
  label: { flexShrink: 1 },
});
