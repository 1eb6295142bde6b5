import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import {
  describeBlockedFiles,
  describeBlockedThings,
} from '@data/sync/describeSync';
import { useSession, useSyncState } from '@data/sync/useSync';
import { useBlockedFiles } from '@data/sync/useSyncQueries';

import { BlockedThumbnail } from './BlockedThumbnail';

/** Says what the plan keeps from the server. */
export function PlanLimitBanners(): ReactElement | null {
  const navigation = useAppNavigation();
  const { account } = useSession();
  const blockedThingCount = useSyncState(state => state.blockedThingCount);
  const blockedFiles = useBlockedFiles().data ?? [];
  if (!account) {
    return null;
  }

  const [firstFile] = blockedFiles;
  const upgradeAction = {
    label: 'Upgrade',
    onPress: () => navigation.navigate('Plans'),
  };
  const freeUpSpaceAction = {
    label: 'Free up space',
    onPress: () => navigation.navigate('FreeUpSpace'),
  };
  return (
    <>
      {firstFile && (
        <Banner
          tone="warning"
          {...describeBlockedFiles(blockedFiles)}
          leading={<BlockedThumbnail attachment={firstFile} />}
          actions={
            account.plan === 'free'
              ? [upgradeAction, freeUpSpaceAction]
              : [freeUpSpaceAction]
          }
        />
      )}
      {blockedThingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          {...describeBlockedThings(blockedThingCount)}
          actions={[upgradeAction]}
        />
      )}
    </>
  );
}
