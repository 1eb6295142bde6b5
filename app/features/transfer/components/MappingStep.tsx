import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { ListGroup } from '@app/components/list/ListGroup';
import { useOpenForResult } from '@app/navigation/results';
import { describeTable } from '@data/csv/describeImport';
import { IMPORT_MESSAGES } from '@data/csv/importMessages';
import type { CsvImportFlow } from '@data/csv/useCsvImport';

import { FileCard } from './FileCard';
import { FormatQuestionGroup } from './FormatQuestionGroup';
import { MenuRow } from './MenuRow';
import { TransferScreen } from './TransferScreen';

interface MappingStepProps {
  flow: CsvImportFlow;
  onChangeFile(): void;
}

export function MappingStep({
  flow,
  onChangeFile,
}: MappingStepProps): ReactElement {
  const openForResult = useOpenForResult();
  const { mapping } = flow;
  const { table, currency } = mapping;

  async function chooseCurrency(): Promise<void> {
    mapping.setCurrency(
      (await openForResult('CurrencyPicker', { currency })) ?? currency,
    );
  }

  return (
    <TransferScreen
      title="Columns"
      task={flow}
      primaryAction={{
        label: 'Preview',
        onPress: flow.showPreview,
        isDisabled: !mapping.isComplete,
      }}
      secondaryAction={{ label: 'Choose another file', onPress: onChangeFile }}
    >
      <FileCard
        icon="file-delimited-outline"
        color="green"
        fileName={table.fileName}
        description={describeTable(table)}
      />
      {!mapping.hasName && (
        <Banner
          isAlert
          tone="warning"
          icon="alert-outline"
          message={IMPORT_MESSAGES.nameMissing}
        />
      )}
      {mapping.questions.map(question => (
        <FormatQuestionGroup
          key={question.columnIndex}
          question={question}
          onAnswer={format => mapping.setAnswer(question.columnIndex, format)}
        />
      ))}
      <ListGroup
        header="Import each column as"
        footer={IMPORT_MESSAGES.locations}
      >
        {mapping.choices.map(choice => (
          <MenuRow
            key={choice.index}
            title={choice.header}
            subtitle={choice.example}
            options={choice.options}
            value={choice.field}
            isMuted={choice.field === 'detail' || choice.field === 'ignore'}
            onChange={field => mapping.setField(choice.index, field)}
          />
        ))}
      </ListGroup>
      <ListGroup footer={IMPORT_MESSAGES.currency}>
        {mapping.usesCurrency && (
          <ListGroup.LinkRow
            title="Currency"
            value={currency}
            onPress={chooseCurrency}
          />
        )}
      </ListGroup>
    </TransferScreen>
  );
}
