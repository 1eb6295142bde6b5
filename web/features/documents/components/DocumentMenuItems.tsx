import type { ReactElement } from 'react';
import { mdiFormatListChecks, mdiQrcode, mdiShieldHomeOutline } from '@mdi/js';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { MenuItem } from '@web/components/Menu';

import { ContentsSheetDialog } from './ContentsSheetDialog';
import { LabelsDialog } from './LabelsDialog';
import { ReportDialog } from './ReportDialog';

export function DocumentMenuItems({
  thing: { id, kind },
}: {
  thing: ThingSummary;
}): ReactElement {
  const openDialog = useOpenDialog();
  const scope = kind === 'space' ? { spaceId: id } : { thingIds: [id] };
  return (
    <>
      <MenuItem
        icon={mdiQrcode}
        onAction={() => openDialog(<LabelsDialog thingIds={[id]} />)}
      >
        Print label
      </MenuItem>
      {kind !== 'item' && (
        <MenuItem
          icon={mdiFormatListChecks}
          onAction={() => openDialog(<ContentsSheetDialog thingId={id} />)}
        >
          Print contents sheet
        </MenuItem>
      )}
      <MenuItem
        icon={mdiShieldHomeOutline}
        onAction={() => openDialog(<ReportDialog {...scope} />)}
      >
        Insurance report
      </MenuItem>
    </>
  );
}
