import type { ReactElement } from 'react';

import { describeStorage } from '@data/account/describePlan';
import { useMetadata, useThingUsage } from '@data/hooks/useInventory';
import { Meter } from '@web/components/Meter';

import { useIsInventoryLoaded } from '../hooks/useIsInventoryLoaded';

export function UsageMeters(): ReactElement | null {
  const account = useMetadata('account');
  const { thingCount, thingLimit } = useThingUsage();
  const isLoaded = useIsInventoryLoaded();
  if (!account) {
    return null;
  }
  const { storageUsedBytes, storageQuotaBytes } = account;
  const { used, quota } = describeStorage(account);
  return (
    <>
      {thingLimit !== null && (
        <Meter
          label="Things"
          value={thingCount}
          maxValue={thingLimit}
          valueLabel={`${isLoaded ? thingCount : '–'} / ${thingLimit}`}
          isCritical={thingCount >= thingLimit}
        />
      )}
      <Meter
        label="Storage"
        value={storageUsedBytes}
        maxValue={storageQuotaBytes}
        valueLabel={`${used} / ${quota}`}
        isCritical={storageUsedBytes >= storageQuotaBytes}
      />
    </>
  );
}
