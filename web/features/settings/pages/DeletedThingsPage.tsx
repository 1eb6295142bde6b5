import type { ReactElement } from 'react';
import { mdiTrashCanOutline } from '@mdi/js';

import { useInventory } from '@data/hooks/useInventory';
import { usePagedItems } from '@data/hooks/usePagedItems';
import { useDeletedThings } from '@data/hooks/useThingQueries';
import type { Attachment } from '@data/records/attachment';
import type { Thing } from '@data/records/thing';
import {
  countDaysUntilPurge,
  purgeThings,
  restoreThing,
} from '@data/things/deletedThings';
import { RETENTION_MESSAGE } from '@data/things/describeDeletion';
import { describeThings } from '@data/things/describeThing';
import { describePurge } from '@data/things/thingNotices';
import { selectPhotos } from '@data/things/thingPhotos';
import { useDeletedThingPhotos } from '@data/things/useDeletedThingPhotos';
import { formatCount } from '@data/values/formatCount';
import { Button } from '@web/components/Button';
import { ConfirmDialog } from '@web/components/dialog/ConfirmDialog';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { EmptyState } from '@web/components/EmptyState';
import { Page } from '@web/components/page/Page';
import { ThingPicture } from '@web/components/Picture';
import { MoreRow, Section, SectionRow } from '@web/components/Section';
import { showErrorToast, showToast } from '@web/components/toast/showToast';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';

export function DeletedThingsPage(): ReactElement {
  const inventory = useInventory();
  const openDialog = useOpenDialog();
  const { data: things = [], isSuccess } = useDeletedThings();
  const photosByThingId = useDeletedThingPhotos();
  const page = usePagedItems(things);

  function findCover({ id, coverPhotoId }: Thing): Attachment | null {
    return (
      selectPhotos(
        photosByThingId?.[id] ?? [],
        null,
        coverPhotoId ?? undefined,
      )[0] ?? null
    );
  }

  async function restoreWithToast(thing: Thing): Promise<void> {
    await restoreThing(inventory, thing.id);
    showToast({ message: `Restored ${describeThings([thing])}` });
  }

  function askToPurge(purgedThings: Thing[]): void {
    openDialog(
      <ConfirmDialog
        {...describePurge(purgedThings)}
        confirmLabel="Delete permanently"
        onConfirm={() =>
          purgeThings(
            inventory,
            purgedThings.map(({ id }) => id),
          )
        }
      />,
    );
  }

  return (
    <Page
      title="Recently deleted"
      backPath="/settings"
      actions={
        things.length > 0 && (
          <Button variant="danger" onPress={() => askToPurge(things)}>
            Delete all
          </Button>
        )
      }
    >
      {isSuccess && things.length === 0 && (
        <FirstSyncGate>
          <EmptyState
            icon={mdiTrashCanOutline}
            title="Nothing deleted"
            message={RETENTION_MESSAGE}
          />
        </FirstSyncGate>
      )}
      {things.length > 0 && (
        <Section
          title={formatCount(things.length, 'Thing')}
          footer={RETENTION_MESSAGE}
        >
          {page.visibleItems.map(thing => (
            <SectionRow
              key={thing.id}
              icon={
                <ThingPicture
                  thing={{ ...thing, cover: findCover(thing) }}
                  size={40}
                />
              }
              title={thing.name}
              description={`${formatCount(countDaysUntilPurge(thing.deletedAt ?? thing.updatedAt), 'day')} left`}
            >
              <Button
                variant="tonal"
                aria-label={`Restore ${thing.name}`}
                onPress={() => restoreWithToast(thing).catch(showErrorToast)}
              >
                Restore
              </Button>
              <Button
                variant="plain"
                icon={mdiTrashCanOutline}
                aria-label={`Delete ${thing.name} permanently`}
                onPress={() => askToPurge([thing])}
              />
            </SectionRow>
          ))}
          <MoreRow {...page} />
        </Section>
      )}
    </Page>
  );
}
