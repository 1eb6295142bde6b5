import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupCaption } from '@app/components/list/GroupCaption';
import { Screen } from '@app/components/screen/Screen';
import { usePreferences, useUpdatePreferences } from '@app/redux/hooks';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { ListViewOption } from '../components/ListViewOption';

export function DefaultViewScreen(): ReactElement {
  const { isLargeText } = useTheme();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen>
      <View>
        <View
          role="radiogroup"
          aria-label="Default view"
          style={[styles.options, !isLargeText && styles.row]}
        >
          {(['cards', 'compact'] as const).map(listView => (
            <ListViewOption
              key={listView}
              listView={listView}
              isSelected={listView === preferences.listView}
              onSelect={() => updatePreferences({ listView })}
            />
          ))}
        </View>
        <GroupCaption position="footer">
          You can also switch beside the search field in Things.
        </GroupCaption>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  row: { flexDirection: 'row' },
});
