import type { ReactElement } from 'react';
import {
  mdiBackupRestore,
  mdiTableArrowLeft,
  mdiTableArrowRight,
  mdiTrayArrowDown,
} from '@mdi/js';

import { exportCsv } from '@data/csv/exportCsv';
import { useInventory, useThingUsage } from '@data/hooks/useInventory';
import { useTask } from '@data/hooks/useTask';
import { formatCount } from '@data/values/formatCount';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Section, SectionRow } from '@web/components/Section';
import { saveFile } from '@web/files/saveFile';
import textStyles from '@web/theme/text.module.css';

import { ExportDialog } from './ExportDialog';
import { ImportDialog } from './ImportDialog';
import { RestoreDialog } from './RestoreDialog';

function ExportCsvRow(): ReactElement {
  const inventory = useInventory();
  const { thingCount } = useThingUsage();
  const { runTask, progress, errorMessage } = useTask();

  function saveCsv(): Promise<void> {
    return runTask('Exporting your Things', async () => {
      const { uri, fileName } = await exportCsv(inventory);
      saveFile(uri, fileName);
    });
  }

  const description = errorMessage ? (
    <span role="alert" className={textStyles.danger}>
      {errorMessage}
    </span>
  ) : (
    `${formatCount(thingCount, 'Thing')} as a CSV file, without photos or maintenance.`
  );
  return (
    <SectionRow
      icon={mdiTableArrowRight}
      title="Export a spreadsheet"
      description={description}
    >
      <Button
        isPending={progress !== null}
        isDisabled={thingCount === 0}
        onPress={saveCsv}
      >
        Export CSV
      </Button>
    </SectionRow>
  );
}

export function TransferSettings(): ReactElement {
  const openDialog = useOpenDialog();
  return (
    <Section title="Your data">
      <SectionRow
        icon={mdiTrayArrowDown}
        title="Export a backup"
        description="Every Thing as JSON, with its photos and files."
      >
        <Button onPress={() => openDialog(<ExportDialog />)}>Export ZIP</Button>
      </SectionRow>
      <SectionRow
        icon={mdiBackupRestore}
        title="Restore a backup"
        description="From the phone app or from here."
      >
        <Button onPress={() => openDialog(<RestoreDialog />)}>
          Restore ZIP
        </Button>
      </SectionRow>
      <SectionRow
        icon={mdiTableArrowLeft}
        title="Import a spreadsheet"
        description="Your own list, or one from another app."
      >
        <Button onPress={() => openDialog(<ImportDialog />)}>Import CSV</Button>
      </SectionRow>
      <ExportCsvRow />
    </Section>
  );
}
