import type { ReactElement } from 'react';
import { mdiLockOutline } from '@mdi/js';

import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { PlansDialog } from '@web/features/account/components/PlansDialog';

export function LimitBanner({ message }: { message: string }): ReactElement {
  const openDialog = useOpenDialog();
  const plansButton = (
    <Button variant="link" onPress={() => openDialog(<PlansDialog />)}>
      See plans
    </Button>
  );
  return (
    <Banner
      tone="warning"
      icon={mdiLockOutline}
      title="Not everything fits"
      actions={plansButton}
    >
      {message}
    </Banner>
  );
}
