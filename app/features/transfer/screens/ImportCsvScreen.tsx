import { type ReactElement, useState } from 'react';
import isEqual from 'lodash/isEqual';

import { Hero } from '@app/components/Hero';
import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useDiscardConfirmation } from '@app/hooks/useDiscardConfirmation';
import { usePreferences } from '@app/redux/hooks';
import { IMPORT_MESSAGES } from '@data/csv/importMessages';
import { IMPORT_SOURCES } from '@data/csv/importSources';
import type { CsvTable } from '@data/csv/parseTable';
import { useCsvFile, useCsvImport } from '@data/csv/useCsvImport';

import { ImportResultStep } from '../components/ImportResultStep';
import { MappingStep } from '../components/MappingStep';
import { PreviewStep } from '../components/PreviewStep';
import { TransferScreen } from '../components/TransferScreen';
import { usePickDocument } from '../hooks/usePickDocument';

function ImportSteps({
  table,
  onChangeFile,
}: {
  table: CsvTable;
  onChangeFile(): void;
}): ReactElement {
  const flow = useCsvImport(table, usePreferences().currency);
  const fields = flow.mapping.choices.map(choice => choice.field);
  const [suggestedFields] = useState(fields);
  useDiscardConfirmation(
    !flow.result && !flow.progress && !isEqual(fields, suggestedFields),
  );

  if (flow.result) {
    return <ImportResultStep flow={flow} result={flow.result} />;
  }
  return flow.preview ? (
    <PreviewStep flow={flow} preview={flow.preview} />
  ) : (
    <MappingStep flow={flow} onChangeFile={onChangeFile} />
  );
}

export function ImportCsvScreen(): ReactElement {
  const file = useCsvFile();
  const pickFile = usePickDocument('csv', file.openFile);

  if (file.table) {
    return <ImportSteps table={file.table} onChangeFile={file.closeFile} />;
  }
  return (
    <TransferScreen
      title="Import"
      task={file}
      primaryAction={{
        label: 'Choose a CSV file',
        onPress: pickFile.runAction,
        isLoading: pickFile.isRunning,
      }}
    >
      <Hero
        icon="table-arrow-left"
        color="green"
        title="Bring your list"
        message={IMPORT_MESSAGES.introduction}
      />
      <ListGroup header="Works with">
        {IMPORT_SOURCES.map(({ title, hint, icon, color }) => (
          <ListGroup.Row
            key={title}
            title={title}
            subtitle={hint}
            leading={<IconTile icon={icon} color={color} size={40} />}
          />
        ))}
      </ListGroup>
    </TransferScreen>
  );
}
