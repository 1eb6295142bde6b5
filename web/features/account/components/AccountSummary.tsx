import type { ReactElement } from 'react';
import {
  mdiCloudAlertOutline,
  mdiCloudCheckOutline,
  mdiCloudOffOutline,
  mdiCloudSyncOutline,
} from '@mdi/js';

import { PLAN_LABELS } from '@data/account/describePlan';
import { useMetadata } from '@data/hooks/useInventory';
import { type SyncStatus } from '@data/sync/syncSlice';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Icon } from '@web/components/Icon';
import textStyles from '@web/theme/text.module.css';

import { useSaveStatus } from '../hooks/useSaveStatus';
import styles from './AccountSummary.module.css';
import { PlansDialog } from './PlansDialog';
import { UsageMeters } from './UsageMeters';

const STATUS_ICONS: Record<SyncStatus, string> = {
  localOnly: mdiCloudOffOutline,
  syncing: mdiCloudSyncOutline,
  synced: mdiCloudCheckOutline,
  offline: mdiCloudOffOutline,
  error: mdiCloudAlertOutline,
};

/** The foot of the sidebar: the plan, its usage, the owner and the sync status. */
export function AccountSummary(): ReactElement | null {
  const account = useMetadata('account');
  const { status, label } = useSaveStatus();
  const openDialog = useOpenDialog();
  if (!account) {
    return null;
  }
  return (
    <>
      <div className={styles.plan}>
        <div className={styles.planHeader}>
          {PLAN_LABELS[account.plan]} plan
          <Button variant="link" onPress={() => openDialog(<PlansDialog />)}>
            Plans
          </Button>
        </div>
        <UsageMeters />
      </div>
      <div className={styles.owner}>
        <span className={styles.avatar} aria-hidden>
          {[...account.email][0]}
        </span>
        <div className={textStyles.truncated}>
          {account.email}
          <div
            role="status"
            aria-label="Sync status"
            className={styles.status}
            data-status={status}
          >
            <Icon path={STATUS_ICONS[status]} size={15} />
            {label}
          </div>
        </div>
      </div>
    </>
  );
}
