import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { SectionHeader } from '@app/components/SectionHeader';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { SPACING } from '@data/design/tokens';

interface ContainsHeaderProps {
  parentId: string;
  isEmpty: boolean;
}

export function ContainsHeader({
  parentId,
  isEmpty,
}: ContainsHeaderProps): ReactElement {
  const navigation = useAppNavigation();

  function addThings(): void {
    navigation.navigate('RapidAdd', { parentId });
  }

  return (
    <View style={styles.header}>
      <SectionHeader
        title="Contains"
        action={{ label: 'Add', icon: 'plus', onPress: addThings }}
      />
      {isEmpty && (
        <ListGroup>
          <ListGroup.LinkRow
            title="Nothing here yet"
            subtitle="Photograph and name what’s inside"
            leading={
              <IconTile icon="camera-plus-outline" color="accent" size={40} />
            }
            onPress={addThings}
          />
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: 10,
  },
});
