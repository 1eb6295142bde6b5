import type { ReactElement } from 'react';
import {
  mdiAccountOutline,
  mdiCloudSyncOutline,
  mdiStarOutline,
} from '@mdi/js';

import { describeRenewal, PLAN_LABELS } from '@data/account/describePlan';
import { useInventory, useMetadata } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import { describeInstant } from '@data/sync/describeSync';
import { useSyncClient, useSyncState } from '@data/sync/useSync';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Section, SectionRow } from '@web/components/Section';

import { useSaveStatus } from '../hooks/useSaveStatus';
import { useSignOut } from '../hooks/useSignOut';
import styles from './AccountSection.module.css';
import { PlansDialog } from './PlansDialog';
import { UsageMeters } from './UsageMeters';

export function AccountSection(): ReactElement | null {
  const { locale } = useInventory();
  const account = useMetadata('account');
  const client = useSyncClient();
  const { status, label } = useSaveStatus();
  const lastSyncAt = useSyncState(state => state.lastSyncAt);
  const openDialog = useOpenDialog();
  const today = useToday();
  const signOut = useSignOut();
  if (!account) {
    return null;
  }

  return (
    <Section title="Account">
      <SectionRow
        icon={mdiAccountOutline}
        title={account.email}
        description="Signing out leaves nothing in this browser."
      >
        <Button onPress={signOut}>Sign out</Button>
      </SectionRow>
      <SectionRow
        icon={mdiCloudSyncOutline}
        title={label}
        description={
          lastSyncAt &&
          `Last sync: ${describeInstant(lastSyncAt, today, locale)}`
        }
      >
        <Button
          isPending={status === 'syncing'}
          onPress={() => client.syncNow()}
        >
          Sync now
        </Button>
      </SectionRow>
      <SectionRow
        icon={mdiStarOutline}
        title={`${PLAN_LABELS[account.plan]} plan`}
        description={describeRenewal(account, locale)}
      >
        <Button onPress={() => openDialog(<PlansDialog />)}>See plans</Button>
      </SectionRow>
      <div className={styles.meters}>
        <UsageMeters />
      </div>
    </Section>
  );
}
