import type { ReactElement } from 'react';
import { mdiQrcode, mdiShieldHomeOutline } from '@mdi/js';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';

import { LabelsDialog } from './LabelsDialog';
import { ReportDialog } from './ReportDialog';

/** The selection bar's document actions. */
export function DocumentButtons({
  things,
}: {
  things: ThingSummary[];
}): ReactElement {
  const openDialog = useOpenDialog();
  const thingIds = things.map(({ id }) => id);
  return (
    <>
      <Button
        variant="plain"
        icon={mdiQrcode}
        onPress={() => openDialog(<LabelsDialog thingIds={thingIds} />)}
      >
        Labels
      </Button>
      <Button
        variant="plain"
        icon={mdiShieldHomeOutline}
        onPress={() => openDialog(<ReportDialog thingIds={thingIds} />)}
      >
        Report
      </Button>
    </>
  );
}
