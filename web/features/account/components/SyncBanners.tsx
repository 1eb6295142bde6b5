import type { ReactElement } from 'react';
import {
  mdiCloudOffOutline,
  mdiLockOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useNavigate } from 'react-router';

import { useInventory, useInventoryState } from '@data/hooks/useInventory';
import { discardDeletedThing } from '@data/sync/deletionOffers';
import { describeDeletionOffer } from '@data/sync/describeSync';
import { useSyncClient, useSyncState } from '@data/sync/useSync';
import { useDeletionOffers } from '@data/sync/useSyncQueries';
import { restoreThing } from '@data/things/deletedThings';
import { formatCount } from '@data/values/formatCount';
import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { ConfirmDialog } from '@web/components/dialog/ConfirmDialog';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { showErrorToast } from '@web/components/toast/showToast';

import { useLastSyncOutcome } from '../hooks/useLastSyncOutcome';
import { useUnsavedCount } from '../hooks/useUnsavedCount';
import { PlansDialog } from './PlansDialog';

function ConnectionBanner(): ReactElement | null {
  const client = useSyncClient();
  const { status, errorMessage } = useLastSyncOutcome();
  const isSyncing = useSyncState(state => state.status === 'syncing');
  const unsavedCount = useUnsavedCount();
  // With nothing to show, the page itself reports the failure.
  const isBlank = useInventoryState(
    ({ catalog, metadata }) =>
      catalog.thingCount === 0 && metadata.lastSyncAt === null,
  );
  if (isBlank || (status !== 'offline' && status !== 'error')) {
    return null;
  }
  const isOffline = status === 'offline';
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={mdiCloudOffOutline}
      title={isOffline ? 'You’re offline' : (errorMessage ?? undefined)}
      actions={
        <Button
          variant="link"
          isPending={isSyncing}
          onPress={() => client.syncNow()}
        >
          Try again
        </Button>
      }
    >
      {unsavedCount > 0
        ? `${formatCount(unsavedCount, 'change')} not saved yet. Keep this tab open: Holdall keeps trying.`
        : 'You can keep working. Changes wait in this tab until they can be saved.'}
    </Banner>
  );
}

function LimitBanners(): ReactElement {
  const navigate = useNavigate();
  const openDialog = useOpenDialog();
  const blockedThingCount = useSyncState(state => state.blockedThingCount);
  const blockedFileCount = useSyncState(state => state.blockedFileCount);
  const plansButton = (
    <Button variant="link" onPress={() => openDialog(<PlansDialog />)}>
      See plans
    </Button>
  );
  return (
    <>
      {blockedThingCount > 0 && (
        <Banner
          tone="warning"
          icon={mdiLockOutline}
          title="Your plan is full"
          actions={plansButton}
        >
          {formatCount(blockedThingCount, 'Thing')} not saved yet. Keep this tab
          open until there is room.
        </Banner>
      )}
      {blockedFileCount > 0 && (
        <Banner
          tone="warning"
          icon={mdiLockOutline}
          title="Cloud storage is full"
          actions={
            <>
              {plansButton}
              <Button
                variant="link"
                onPress={() => navigate('/settings/storage')}
              >
                Free up space
              </Button>
            </>
          }
        >
          {formatCount(blockedFileCount, 'file')} not saved yet. Keep this tab
          open until there is room.
        </Banner>
      )}
    </>
  );
}

function DeletionOfferBanner(): ReactElement | null {
  const inventory = useInventory();
  const openDialog = useOpenDialog();
  const thing = useDeletionOffers().data?.[0];
  if (!thing) {
    return null;
  }
  const { title, message } = describeDeletionOffer(thing.name);
  const discardDialog = (
    <ConfirmDialog
      title={`Discard your changes to “${thing.name}”?`}
      message="The Thing stays deleted."
      confirmLabel="Discard"
      onConfirm={() => discardDeletedThing(inventory, thing.id)}
    />
  );

  return (
    <Banner
      tone="warning"
      icon={mdiTrashCanOutline}
      title={title}
      actions={
        <>
          <Button
            variant="link"
            onPress={() =>
              restoreThing(inventory, thing.id).catch(showErrorToast)
            }
          >
            Restore
          </Button>
          <Button variant="link" onPress={() => openDialog(discardDialog)}>
            Discard
          </Button>
        </>
      }
    >
      {message}
    </Banner>
  );
}

/** Says why changes are not saved, above every page. */
export function SyncBanners(): ReactElement {
  return (
    <>
      <ConnectionBanner />
      <LimitBanners />
      <DeletionOfferBanner />
    </>
  );
}
