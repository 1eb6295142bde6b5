import type { ReactElement } from 'react';
import { mdiCloudAlertOutline } from '@mdi/js';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={mdiCloudAlertOutline} title={title} message={message}>
      <Button variant="primary" onPress={() => onRetry()}>
        Try again
      </Button>
    </EmptyState>
  );
}
