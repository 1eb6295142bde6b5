import type { ReactElement } from 'react';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { getErrorMessage } from '@data/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  title?: string;
}

export function ErrorState({
  error,
  onRetry,
  title = 'Couldn’t load this',
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
