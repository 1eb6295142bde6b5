import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@app/components/Button';
import { ListCell } from '@app/components/list/ListCell';
import { Screen } from '@app/components/screen/Screen';
import { SelectionBar } from '@app/features/selection/components/SelectionBar';
import { useDeleteThings } from '@app/features/selection/hooks/useDeleteThings';
import { useSelectableThing } from '@app/features/selection/hooks/useSelectableThing';
import { useSelection } from '@app/features/selection/hooks/useSelection';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';
import type { Thing } from '@data/records/thing';
import { formatCount } from '@data/values/formatCount';

import { useChildren } from '../../hooks/useChildren';
import { useDetailMenu } from '../../hooks/useDetailMenu';
import { ChildRow } from './ChildRow';
import { ContainsHeader } from './ContainsHeader';
import { DetailActions } from './DetailActions';
import { DETAIL_BAR_HEIGHT, DetailBar } from './DetailBar';
import { DetailHero, HERO_OVERLAP, useHeroHeight } from './DetailHero';
import { DetailOverview } from './DetailOverview';
import { DetailSections } from './DetailSections';

/** A longer Contains list starts shortened, so that the sections below stay in reach. */
const INITIAL_CHILD_COUNT = 20;

interface ThingDetailProps {
  thing: Thing;
  summary: ThingSummary;
}

/** One virtualized list: its rows are the children, between the other sections. */
export function ThingDetail({
  thing,
  summary,
}: ThingDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const children = useChildren(thing.id);
  const selection = useSelection();
  const getSelectableProps = useSelectableThing(selection);
  const confirmDeletion = useDeleteThings(() => navigation.goBack());
  const [isExpanded, setIsExpanded] = useState(false);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const menuActions = useDetailMenu(summary, {
    hasChildren: children.length > 0,
    onStartSelection: () => selection.selectThings([]),
    onDelete: () => confirmDeletion([summary]),
  });

  const rows =
    isExpanded || selection.isActive
      ? children
      : children.slice(0, INITIAL_CHILD_COUNT);
  const heroEndOffset =
    useHeroHeight(summary) - HERO_OVERLAP - insets.top - DETAIL_BAR_HEIGHT;

  return (
    <Screen
      isScrollable={false}
      footer={
        selection.isActive && (
          <SelectionBar selection={selection} listedThings={children} />
        )
      }
      overlay={
        <DetailBar title={thing.name} isOpaque={!isHeroVisible}>
          <DetailActions
            thing={summary}
            isOnPicture={isHeroVisible}
            menuActions={menuActions}
          />
        </DetailBar>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={child => child.id}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
              <ChildRow thing={item} {...getSelectableProps(item.id)} />
            </ListCell>
          </View>
        )}
        ListHeaderComponent={
          <>
            <DetailHero thing={summary} isVisible={isHeroVisible} />
            <DetailOverview thing={thing} />
            {thing.kind !== 'item' && (
              <ContainsHeader parentId={thing.id} isEmpty={rows.length === 0} />
            )}
          </>
        }
        ListFooterComponent={
          <View
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + SPACING.lg },
            ]}
          >
            {rows.length < children.length && (
              <Button
                label={`Show all ${formatCount(children.length, 'Thing')}`}
                variant="surface"
                onPress={() => setIsExpanded(true)}
              />
            )}
            <DetailSections
              thing={thing}
              onDelete={() => confirmDeletion([summary])}
            />
          </View>
        }
        onScroll={({ nativeEvent }) =>
          setIsHeroVisible(nativeEvent.contentOffset.y < heroEndOffset)
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
