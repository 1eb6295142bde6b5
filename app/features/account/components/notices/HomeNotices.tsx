import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useSession, useSyncState } from '@data/sync/useSync';
import { useConflicts, useDeletionOffers } from '@data/sync/useSyncQueries';

import { SyncProgressBar } from '../SyncProgressBar';
import { DeletionOfferBanner } from './DeletionOfferBanner';
import { PlanLimitBanners } from './PlanLimitBanners';

/** What sync needs the user to know or decide. Of several questions, Home asks one at a time. */
export function HomeNotices(): ReactElement {
  const navigation = useAppNavigation();
  const isExpired = useSession().status === 'expired';
  const isOffline = useSyncState(state => state.status === 'offline');
  const errorMessage = useSyncState(state => state.errorMessage);
  const deletedThing = useDeletionOffers().data?.[0];
  const conflict = useConflicts().data?.[0];
  useAnnouncement(isOffline ? 'Offline' : errorMessage);

  return (
    <>
      <SyncProgressBar />
      {isExpired && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          title="You’ve been signed out"
          message="Your Things are still on this device. Sign in to sync again."
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {errorMessage !== null && (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          title="Sync isn’t complete"
          message={errorMessage}
          onPress={() => navigation.navigate('Account')}
        />
      )}
      <PlanLimitBanners />
      {deletedThing && (
        <DeletionOfferBanner key={deletedThing.id} thing={deletedThing} />
      )}
      {conflict && (
        <Banner
          tone="warning"
          icon="call-split"
          title={`“${conflict.title}” was edited on two devices`}
          message="Review the edit that was replaced."
          onPress={() =>
            navigation.push('ThingDetail', { thingId: conflict.thingId })
          }
        />
      )}
    </>
  );
}
