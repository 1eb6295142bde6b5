import type { ReactElement } from 'react';

import type { FormatQuestion } from '@data/csv/columns';
import { describeTable } from '@data/csv/describeImport';
import { IMPORT_MESSAGES } from '@data/csv/importMessages';
import type { ColumnMappingState } from '@data/csv/useColumnMapping';
import type { ValueFormat } from '@data/csv/valueFormats';
import { Banner } from '@web/components/Banner';
import { CURRENCY_OPTIONS } from '@web/components/form/MoneyField';
import { Select } from '@web/components/form/Select';
import textStyles from '@web/theme/text.module.css';

import { RowGroup } from './RowGroup';
import styles from './Transfer.module.css';

function QuestionField({
  question,
  onAnswer,
}: {
  question: FormatQuestion;
  onAnswer(format: ValueFormat): void;
}): ReactElement {
  return (
    <fieldset className={styles.question}>
      <legend>{question.prompt}</legend>
      {question.options.map(({ format, label, hint }) => (
        <label key={format}>
          <input
            type="radio"
            name={`format-${question.columnIndex}`}
            checked={format === question.answer}
            onChange={() => onAnswer(format)}
          />
          <span>
            {label} <span className={textStyles.caption}>{hint}</span>
          </span>
        </label>
      ))}
    </fieldset>
  );
}

export function MappingFields({
  mapping,
}: {
  mapping: ColumnMappingState;
}): ReactElement {
  return (
    <>
      <p className={textStyles.secondary}>
        {mapping.table.fileName} · {describeTable(mapping.table)}
      </p>
      {!mapping.hasName && (
        <Banner tone="warning">{IMPORT_MESSAGES.nameMissing}</Banner>
      )}
      {mapping.questions.map(question => (
        <QuestionField
          key={question.columnIndex}
          question={question}
          onAnswer={format => mapping.setAnswer(question.columnIndex, format)}
        />
      ))}
      <RowGroup
        title="Import each column as"
        footer={IMPORT_MESSAGES.locations}
        items={mapping.choices}
        getRowProps={({ index, header, example, field, options }) => ({
          title: header,
          description: example,
          children: (
            <div className={styles.select}>
              <Select
                isLabelHidden
                label={header}
                options={options}
                value={field}
                onChange={value => mapping.setField(index, value)}
              />
            </div>
          ),
        })}
      />
      {mapping.usesCurrency && (
        <Select
          label="Currency"
          description={IMPORT_MESSAGES.currency}
          options={CURRENCY_OPTIONS}
          value={mapping.currency}
          onChange={mapping.setCurrency}
        />
      )}
    </>
  );
}
