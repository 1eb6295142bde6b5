import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import { WebLinkRow } from '@app/features/settings/components/WebLinkRow';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { PLAN_LABELS } from '@data/account/describePlan';
import { useThingUsage } from '@data/hooks/useInventory';
import { useSession } from '@data/sync/useSync';

import { PlanLimitBanners } from '../components/notices/PlanLimitBanners';
import { RefusedRecordsGroup } from '../components/RefusedRecordsGroup';
import { SignInOffer } from '../components/SignInOffer';
import { SignOutGroup } from '../components/SignOutGroup';
import { StorageMeter } from '../components/StorageMeter';
import { SyncGroup } from '../components/SyncGroup';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { apiUrl } = useServices().config;
  const { account } = useSession();
  const { thingCount, thingLimit } = useThingUsage();

  if (!account) {
    return <SignInOffer />;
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
      <RefusedRecordsGroup />
      <ListGroup>
        <WebLinkRow
          title="Open the web app"
          subtitle={apiUrl.replace(/^https?:\/\//, '')}
          url={apiUrl}
        />
      </ListGroup>
      <SignOutGroup email={account.email} />
    </Screen>
  );
}
