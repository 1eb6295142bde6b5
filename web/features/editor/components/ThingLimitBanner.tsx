import type { ReactElement, ReactNode } from 'react';
import { mdiLockOutline } from '@mdi/js';

import { useThingUsage } from '@data/hooks/useInventory';
import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { PlansDialog } from '@web/features/account/components/PlansDialog';

export function ThingLimitBanner({
  action,
}: {
  action?: ReactNode;
}): ReactElement {
  const { thingCount, thingLimit } = useThingUsage();
  const openDialog = useOpenDialog();
  return (
    <Banner
      tone="warning"
      icon={mdiLockOutline}
      title={`You have ${thingCount} of ${thingLimit} Things`}
      actions={
        <>
          {action}
          <Button variant="link" onPress={() => openDialog(<PlansDialog />)}>
            See plans
          </Button>
        </>
      }
    >
      Get Plus to add more. What you type here stays meanwhile.
    </Banner>
  );
}
