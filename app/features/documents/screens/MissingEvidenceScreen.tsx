import type { ReactElement } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { GroupCaption } from '@app/components/list/GroupCaption';
import { ListCell } from '@app/components/list/ListCell';
import { LoadingState } from '@app/components/LoadingState';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { ThingRow } from '@app/features/things/components/ThingRow';
import type { ScreenProps } from '@app/navigation/routes';
import { SPACING } from '@data/design/tokens';
import { listItemsWithout } from '@data/documents/report/missingEvidence';
import { useReport } from '@data/documents/report/useReport';

const HINTS = {
  photo: 'Tap a Thing to add its photo.',
  value: 'Tap a Thing to enter its value.',
  receipt: 'Tap a Thing, then add its receipt as a PDF under Files.',
};

/** Lists the Things that lack one kind of evidence. Each leaves the list once it has it. */
export function MissingEvidenceScreen({
  route,
  navigation,
}: ScreenProps<'MissingEvidence'>): ReactElement {
  const { scope, kind } = route.params;
  const insets = useSafeAreaInsets();
  const { data: report, error, isPending, refetch } = useReport(scope);
  const items = report ? listItemsWithout(report, kind) : [];

  function openThing(thingId: string): void {
    if (kind === 'receipt') {
      navigation.push('ThingDetail', { thingId });
    } else {
      navigation.navigate('ThingEditor', { thingId });
    }
  }

  return (
    <ModalScreen
      title={`No ${kind}`}
      cancelLabel="Close"
      isScrollable={items.length === 0}
    >
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {report && items.length === 0 && (
        <EmptyState icon="check" title={`Every Thing has a ${kind}`} />
      )}
      {items.length > 0 && (
        <FlashList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item, index }) => (
            <ListCell isFirst={index === 0} isLast={index === items.length - 1}>
              <ThingRow thing={item} onPress={() => openThing(item.id)} />
            </ListCell>
          )}
          ListHeaderComponent={
            <GroupCaption position="header">{HINTS[kind]}</GroupCaption>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: SPACING.lg,
            paddingBottom: insets.bottom + SPACING.lg,
          }}
        />
      )}
    </ModalScreen>
  );
}
