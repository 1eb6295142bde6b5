import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListGroup } from '@app/components/list/ListGroup';
import type { FormatQuestion } from '@data/csv/columns';
import type { ValueFormat } from '@data/csv/valueFormats';

interface FormatQuestionGroupProps {
  question: FormatQuestion;
  onAnswer(format: ValueFormat): void;
}

export function FormatQuestionGroup({
  question,
  onAnswer,
}: FormatQuestionGroupProps): ReactElement {
  const { prompt, options, answer } = question;
  return (
    <View role="radiogroup" aria-label={prompt}>
      <ListGroup>
        <ListGroup.Row
          title={prompt}
          titleWeight="600"
          subtitle={
            answer === null
              ? 'Choose one to continue'
              : 'Applies to the whole column'
          }
          subtitleColor={answer === null ? 'warning' : 'textSecondary'}
        />
        {options.map(({ format, label, hint }) => (
          <ListGroup.Row
            key={format}
            role="radio"
            aria-checked={format === answer}
            title={label}
            subtitle={hint}
            leading={
              <Icon
                name={format === answer ? 'check-circle' : 'circle-outline'}
                color={format === answer ? 'accent' : 'outline'}
                size={24}
              />
            }
            onPress={() => onAnswer(format)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
