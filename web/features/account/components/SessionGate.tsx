import type { ReactElement, ReactNode } from 'react';
import { useQuery } from '@tanstack/react-query';

import { getErrorMessage } from '@data/errors';
import { useMetadata } from '@data/hooks/useInventory';
import { useSession, useSyncClient } from '@data/sync/useSync';
import { ErrorState } from '@web/components/ErrorState';
import { LoadingState } from '@web/components/LoadingState';
import { StandalonePage } from '@web/components/page/StandalonePage';
import { useUnloadWarning } from '@web/hooks/useUnloadWarning';

import { useUnsavedCount } from '../hooks/useUnsavedCount';
import { ExpiredSessionScreen } from './ExpiredSessionScreen';
import styles from './SignIn.module.css';
import { SignInForm } from './SignInForm';

/** Renders its children for a signed-in owner. They stay mounted while the session is expired. */
export function SessionGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const client = useSyncClient();
  const { status } = useSession();
  const hasOwner = useMetadata('ownerId') !== null;
  const { error, refetch } = useQuery({
    queryKey: ['resumeSession'],
    queryFn: () => client.start().then(() => true),
  });
  useUnloadWarning(useUnsavedCount() > 0 && hasOwner);

  if (status === 'signedIn' || status === 'expired') {
    return (
      <>
        {children}
        {status === 'expired' && <ExpiredSessionScreen />}
      </>
    );
  }
  if (status === 'loading' && !error) {
    return (
      <main className={styles.opening}>
        <LoadingState message="Opening Holdall" />
      </main>
    );
  }
  return (
    <main>
      <StandalonePage>
        {status === 'loading' ? (
          <ErrorState
            title="Holdall didn’t open"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        ) : (
          <SignInForm
            title="Sign in"
            message="We’ll email you a code, so there’s no password. Use the same address as on your phone."
          />
        )}
      </StandalonePage>
    </main>
  );
}
