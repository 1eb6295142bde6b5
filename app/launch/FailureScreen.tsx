import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/screen/Screen';
import { useAnnouncement } from '@app/hooks/useAnnouncement';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app, so it uses neither navigation nor the inventory. */
export function FailureScreen({
  title,
  message,
  onRetry,
}: FailureScreenProps): ReactElement {
  useAnnouncement(title);
  return (
    <Screen contentStyle={{ paddingTop: useSafeAreaInsets().top }}>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="danger"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
