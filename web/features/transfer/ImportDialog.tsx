import type { ReactElement } from 'react';
import {
  mdiCheck,
  mdiFileDelimitedOutline,
  mdiPencilOutline,
  mdiSwapHorizontal,
  mdiTableLarge,
  mdiUndo,
} from '@mdi/js';

import { IMPORT_MESSAGES } from '@data/csv/importMessages';
import { IMPORT_SOURCES } from '@data/csv/importSources';
import type { CsvTable } from '@data/csv/parseTable';
import { useCsvFile, useCsvImport } from '@data/csv/useCsvImport';
import { Button } from '@web/components/Button';
import { useCloseDialog } from '@web/components/dialog/useDialog';
import { EmptyState } from '@web/components/EmptyState';
import { useDefaultCurrency } from '@web/hooks/useDefaultCurrency';

import { ColorTile } from './ColorTile';
import { FileDropZone } from './FileDropZone';
import { ImportPreviewLists } from './ImportPreviewLists';
import { MappingFields } from './MappingFields';
import { RowGroup } from './RowGroup';
import { TransferDialog } from './TransferDialog';

const TITLE = 'Import a spreadsheet';

const SOURCE_ICONS = {
  'table-large': mdiTableLarge,
  'swap-horizontal': mdiSwapHorizontal,
  'pencil-outline': mdiPencilOutline,
};

function ImportSteps({
  table,
  onChangeFile,
}: {
  table: CsvTable;
  onChangeFile(): void;
}): ReactElement {
  const closeDialog = useCloseDialog();
  const flow = useCsvImport(table, useDefaultCurrency());
  const { mapping, preview, result } = flow;
  const backButton = (
    <Button onPress={flow.showMapping}>Back to the columns</Button>
  );

  if (result) {
    const { isUndone, summary } = result;
    return (
      <TransferDialog
        title={TITLE}
        task={flow}
        cancelLabel={null}
        actions={
          isUndone ? (
            backButton
          ) : (
            <Button onPress={flow.undoImport}>Undo</Button>
          )
        }
        confirm={{ label: 'Done', onPress: closeDialog }}
      >
        <EmptyState
          icon={isUndone ? mdiUndo : mdiCheck}
          title={isUndone ? 'Import undone' : 'Import complete'}
          message={isUndone ? IMPORT_MESSAGES.undone : summary}
        />
      </TransferDialog>
    );
  }
  if (preview) {
    return (
      <TransferDialog
        title="Preview"
        task={flow}
        cancelLabel={null}
        actions={backButton}
        confirm={{
          label: preview.confirmLabel,
          onPress: flow.confirmImport,
          isDisabled: preview.fittingDrafts.length === 0,
        }}
      >
        <ImportPreviewLists preview={preview} />
      </TransferDialog>
    );
  }
  return (
    <TransferDialog
      title="Check the columns"
      task={flow}
      cancelLabel={null}
      actions={<Button onPress={onChangeFile}>Choose another file</Button>}
      confirm={{
        label: 'Preview',
        onPress: flow.showPreview,
        isDisabled: !mapping.isComplete,
      }}
    >
      <MappingFields mapping={mapping} />
    </TransferDialog>
  );
}

export function ImportDialog(): ReactElement {
  const file = useCsvFile();
  if (file.table) {
    return <ImportSteps table={file.table} onChangeFile={file.closeFile} />;
  }
  return (
    <TransferDialog title={TITLE} task={file}>
      <p>{IMPORT_MESSAGES.introduction}</p>
      <FileDropZone
        label="Choose a CSV file"
        icon={mdiFileDelimitedOutline}
        extensions={['.csv', '.tsv', '.txt']}
        onChoose={file.openFile}
      />
      <RowGroup
        title="Works with"
        items={IMPORT_SOURCES}
        getRowProps={({ title, hint, icon, color }) => ({
          icon: <ColorTile icon={SOURCE_ICONS[icon]} color={color} />,
          title,
          description: hint,
        })}
      />
    </TransferDialog>
  );
}
