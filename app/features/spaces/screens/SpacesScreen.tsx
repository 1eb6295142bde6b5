import { type ReactElement, useRef } from 'react';
import { LayoutAnimation, StyleSheet } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@app/components/EmptyState';
import { Icon } from '@app/components/Icon';
import { LargeTitle } from '@app/components/screen/LargeTitle';
import { Screen } from '@app/components/screen/Screen';
import { TitleAddButton } from '@app/components/screen/TitleAddButton';
import { EmptyIllustration } from '@app/features/things/components/EmptyIllustration';
import { useReduceMotion } from '@app/hooks/useReduceMotion';
import type { ScreenProps } from '@app/navigation/routes';
import { DURATIONS_MS, SPACING } from '@data/design/tokens';
import { useThingList } from '@data/hooks/useThingQueries';
import { joinPhrases } from '@data/things/describeThing';
import { formatCount } from '@data/values/formatCount';

import { SpaceTreeCell } from '../components/SpaceTreeCell';
import { UnassignedGroup } from '../components/UnassignedGroup';
import { type SpaceTreeRow, useSpaceTree } from '../hooks/useSpaceTree';

export function SpacesScreen({
  navigation,
}: ScreenProps<'Spaces'>): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const { rows, toggleRow } = useSpaceTree();
  const spaces = useThingList('updated', { kind: 'space' });
  const containers = useThingList('updated', { kind: 'container' });
  const listRef = useRef<FlashListRef<SpaceTreeRow>>(null);
  useScrollToTop(listRef);

  function addSpace(): void {
    navigation.navigate('ThingEditor', { kind: 'space' });
  }

  function animateToggle(thingId: string): void {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(
        LayoutAnimation.create(DURATIONS_MS.tree, 'easeOut', 'opacity'),
      );
    }
    toggleRow(thingId);
  }

  return (
    <Screen isScrollable={false} contentStyle={{ paddingTop: insets.top }}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.thing.id}
        getItemType={row =>
          row.lastSiblingFlags.length > 0 ? 'nested' : 'root'
        }
        renderItem={({ item }) => (
          <SpaceTreeCell
            row={item}
            onToggle={() => animateToggle(item.thing.id)}
          />
        )}
        ListHeaderComponent={
          <LargeTitle
            title="Spaces"
            subtitle={
              spaces.length + containers.length === 0
                ? undefined
                : joinPhrases([
                    formatCount(spaces.length, 'space'),
                    formatCount(containers.length, 'container'),
                  ])
            }
            action={<TitleAddButton label="Add space" onPress={addSpace} />}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            illustration={
              <EmptyIllustration leftIcon="garage" rightIcon="sofa">
                <Icon name="home-variant" size={64} color="accent" />
              </EmptyIllustration>
            }
            title="No spaces yet"
            message="A space is a room, a garage or a shed: anywhere you keep Things."
            action={{ label: 'Add a space', icon: 'plus', onPress: addSpace }}
          />
        }
        ListEmptyComponentStyle={styles.emptyState}
        ListFooterComponent={UnassignedGroup}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  header: { paddingBottom: SPACING.md },
  emptyState: { flexGrow: 1 },
});
