import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@app/components/ErrorState';
import { LoadingState } from '@app/components/LoadingState';
import { Screen } from '@app/components/screen/Screen';
import type { ScreenProps } from '@app/navigation/routes';
import { useCatalog } from '@data/hooks/useInventory';
import { useThing } from '@data/hooks/useThingQueries';

import { DETAIL_BAR_HEIGHT, DetailBar } from '../components/detail/DetailBar';
import { MissingThingState } from '../components/detail/MissingThingState';
import { ThingDetail } from '../components/detail/ThingDetail';

export function ThingDetailScreen({
  route,
}: ScreenProps<'ThingDetail'>): ReactElement {
  const { thingId } = route.params;
  const insets = useSafeAreaInsets();
  const summary = useCatalog().getThing(thingId);
  const { data: lookup, error, refetch } = useThing(thingId);

  if (lookup?.status === 'found' && summary) {
    return <ThingDetail key={thingId} thing={lookup.thing} summary={summary} />;
  }

  function renderState(): ReactElement {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    if (lookup && lookup.status !== 'found') {
      return <MissingThingState lookup={lookup} />;
    }
    return <LoadingState />;
  }

  return (
    <Screen
      overlay={<DetailBar />}
      contentStyle={{ paddingTop: insets.top + DETAIL_BAR_HEIGHT }}
    >
      {renderState()}
    </Screen>
  );
}
