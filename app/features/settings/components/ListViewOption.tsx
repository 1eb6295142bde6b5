import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { Preferences } from '@app/redux/preferencesSlice';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { LIST_VIEWS } from '../listViews';
import { ListViewDrawing } from './ListViewDrawing';

interface ListViewOptionProps extends Pick<Preferences, 'listView'> {
  isSelected: boolean;
  onSelect(): void;
}

export function ListViewOption({
  listView,
  isSelected,
  onSelect,
}: ListViewOptionProps): ReactElement {
  const { colors, radii, isLargeText } = useTheme();
  const { label, description } = LIST_VIEWS[listView];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${description}`}
      onPress={onSelect}
      style={[
        styles.option,
        !isLargeText && styles.halfWidth,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.accent : colors.surface,
          borderRadius: radii.group,
        },
      ]}
    >
      {!isLargeText && <ListViewDrawing listView={listView} />}
      <View style={styles.title}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'outline'}
        />
        <Text weight="600">{label}</Text>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {description}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderWidth: 2,
  },
  halfWidth: { flex: 1 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
