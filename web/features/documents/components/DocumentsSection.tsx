import type { ReactElement } from 'react';
import { mdiQrcode, mdiShieldHomeOutline } from '@mdi/js';

import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Section, SectionRow } from '@web/components/Section';

import { LabelsDialog } from './LabelsDialog';
import { ReportDialog } from './ReportDialog';

export function DocumentsSection(): ReactElement {
  const openDialog = useOpenDialog();
  return (
    <Section title="Documents">
      <SectionRow
        icon={mdiShieldHomeOutline}
        title="Insurance report"
        description="A PDF of your Things with photos, values and serial numbers."
      >
        <Button onPress={() => openDialog(<ReportDialog />)}>
          Create report
        </Button>
      </SectionRow>
      <SectionRow
        icon={mdiQrcode}
        title="QR labels"
        description="Scan a label with your phone to open its Thing."
      >
        <Button onPress={() => openDialog(<LabelsDialog />)}>
          Print labels
        </Button>
      </SectionRow>
    </Section>
  );
}
