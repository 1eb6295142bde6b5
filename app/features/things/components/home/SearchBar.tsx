import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@app/components/IconButton';
import { SearchField } from '@app/components/SearchField';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { usePreferences, useUpdatePreferences } from '@app/redux/hooks';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

const CARDS = { value: 'cards', label: 'Cards', icon: 'view-grid' } as const;
const COMPACT = {
  value: 'compact',
  label: 'Compact list',
  icon: 'format-list-bulleted',
} as const;

interface SearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
}

/** The search field and the view toggle, which Android has inside the field. */
export function SearchBar({
  query,
  onChangeQuery,
}: SearchBarProps): ReactElement {
  const { isAndroid } = useTheme();
  const { listView } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const otherView = listView === 'cards' ? COMPACT : CARDS;

  return (
    <View style={styles.bar}>
      <SearchField
        placeholder="Search Things"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.field}
        trailing={
          isAndroid && (
            <IconButton
              icon={otherView.icon}
              label={otherView.label}
              color="textSecondary"
              onPress={() => updatePreferences({ listView: otherView.value })}
            />
          )
        }
      />
      {!isAndroid && (
        <SegmentedControl
          label="View"
          segments={[CARDS, COMPACT]}
          value={listView}
          onChange={value => updatePreferences({ listView: value })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
});
