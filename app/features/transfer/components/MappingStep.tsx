import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { ListGroup } from '@app/components/list/ListGroup';
import { useOpenForResult } from '@app/navigation/results';
import { describeTable } from '@data/csv/describeImport';
import type { CsvImportFlow } from '@data/csv/useCsvImport';

import { ColumnRow } from './ColumnRow';
import { FileCard } from './FileCard';
import { FormatQuestionGroup } from './FormatQuestionGroup';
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
          message="Choose the column that holds the names."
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
        footer="Locations become spaces and containers. Those you already have are reused."
      >
        {mapping.choices.map(choice => (
          <ColumnRow
            key={choice.index}
            choice={choice}
            onChange={field => mapping.setField(choice.index, field)}
          />
        ))}
      </ListGroup>
      <ListGroup footer="For amounts that don’t name a currency.">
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
