import type { ReactElement } from 'react';

import { useMetadata, useThingUsage } from '@data/hooks/useInventory';
import { formatBytes } from '@data/values/formatCount';
import { Meter } from '@web/components/Meter';

export function UsageMeters(): ReactElement | null {
  const account = useMetadata('account');
  const { thingCount, thingLimit } = useThingUsage();
  if (!account) {
    return null;
  }
  const { storageUsedBytes, storageQuotaBytes } = account;
  return (
    <>
      {thingLimit !== null && (
        <Meter
          label="Things"
          value={thingCount}
          maxValue={thingLimit}
          valueLabel={`${thingCount} / ${thingLimit}`}
          isCritical={thingCount >= thingLimit}
        />
      )}
      <Meter
        label="Storage"
        value={storageUsedBytes}
        maxValue={storageQuotaBytes}
        valueLabel={`${formatBytes(storageUsedBytes)} / ${formatBytes(storageQuotaBytes)}`}
        isCritical={storageUsedBytes >= storageQuotaBytes}
      />
    </>
  );
}
