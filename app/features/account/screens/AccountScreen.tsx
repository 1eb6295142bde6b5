import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import type { ScreenProps } from '@app/navigation/routes';
import { PLAN_LABELS } from '@data/account/describePlan';
import { useThingUsage } from '@data/hooks/useInventory';
import { useSession } from '@data/sync/useSync';

import { PlanLimitBanners } from '../components/notices/PlanLimitBanners';
import { RefusedRecordsGroup } from '../components/RefusedRecordsGroup';
import { SignOutGroup } from '../components/SignOutGroup';
import { StorageMeter } from '../components/StorageMeter';
import { SyncGroup } from '../components/SyncGroup';
import { SyncProgressBar } from '../components/SyncProgressBar';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { account } = useSession();
  const { thingCount, thingLimit } = useThingUsage();

  if (!account) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-sync-outline"
          title="Back up your Things"
          message="Sign in to keep a private copy in the cloud, for your other devices and the web app."
          action={{
            label: 'Sign in',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      </Screen>
    );
  }

  const usage = thingLimit === null ? '' : ` · ${thingCount} / ${thingLimit}`;
  return (
    <Screen>
      <PlanLimitBanners />
      <ListGroup header="Cloud storage">
        <StorageMeter account={account} />
        <ListGroup.LinkRow
          title="Plan"
          value={PLAN_LABELS[account.plan] + usage}
          onPress={() => navigation.navigate('Plans')}
        />
        <ListGroup.LinkRow
          title="Manage storage"
          onPress={() => navigation.navigate('FreeUpSpace')}
        />
      </ListGroup>
      <SyncGroup />
      <SyncProgressBar />
      <RefusedRecordsGroup />
      <SignOutGroup email={account.email} />
    </Screen>
  );
}
