import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import groupBy from 'lodash/groupBy';

import { EmptyState } from '@app/components/EmptyState';
import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { SearchField } from '@app/components/SearchField';
import { Touchable } from '@app/components/Touchable';
import { useReturnResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';
import { useTheme } from '@app/theme/useTheme';
import { searchThingIcons } from '@data/design/thingIcons';
import { SPACING } from '@data/design/tokens';
import { describeNoMatches } from '@data/things/thingNotices';

export function IconPickerScreen({
  route,
}: ScreenProps<'IconPicker'>): ReactElement {
  const { icon: selectedIcon, color } = route.params;
  const { palette } = useTheme();
  const returnResult = useReturnResult<'IconPicker'>();
  const columnCount = useWindowDimensions().width < 375 ? 5 : 6;
  const [query, setQuery] = useState('');
  const categories = Object.entries(
    groupBy(searchThingIcons(query), 'category'),
  );

  return (
    <ModalScreen title="Icon">
      <SearchField
        placeholder="Search icons"
        value={query}
        onChangeText={setQuery}
      />
      {categories.map(([category, icons]) => (
        <ListGroup key={category} header={category}>
          <View role="radiogroup" aria-label={category} style={styles.grid}>
            {icons.map(({ name, label }) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={label}
                aria-checked={name === selectedIcon}
                onPress={() => returnResult(name)}
                style={[styles.cell, { width: `${100 / columnCount}%` }]}
              >
                <View
                  style={[
                    styles.ring,
                    name === selectedIcon && {
                      borderColor: palette[color].glyph,
                    },
                  ]}
                >
                  <IconTile icon={name} color={color} size={44} />
                </View>
              </Touchable>
            ))}
          </View>
        </ListGroup>
      ))}
      {categories.length === 0 && (
        <EmptyState
          icon="magnify"
          isBelowControls
          title={describeNoMatches(query).title}
          action={{
            label: 'Clear search',
            variant: 'tonal',
            onPress: () => setQuery(''),
          }}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  cell: {
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: 'transparent',
  },
});
