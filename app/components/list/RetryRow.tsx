import type { ReactElement } from 'react';

import { ActionRow } from './ActionRow';

interface RetryRowProps {
  /** What failed to load, such as "the files". */
  subject: string;
  onRetry(): void;
}

/** Takes the place of a group's rows after a failed read. */
export function RetryRow({ subject, onRetry }: RetryRowProps): ReactElement {
  return (
    <ActionRow
      title={`Couldn’t load ${subject}. Try again`}
      icon="refresh"
      onPress={onRetry}
    />
  );
}
