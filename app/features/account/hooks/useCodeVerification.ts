import { useState } from 'react';

import { type Action, useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { SignInError } from '@data/account/CodeSignIn';
import { getErrorMessage } from '@data/errors';
import { useSyncClient } from '@data/sync/useSync';

import { useLocalDataCheck } from './useLocalDataCheck';

interface CodeVerification {
  verifyCode: Action<[code: string]>;
  resendCode: Action<[]>;
  feedback: { message: string; isError: boolean } | null;
}

interface Callbacks {
  onSignedIn(): void;
  /** The code is used up or wrong, so the user has to enter another. */
  onCodeRejected(): void;
  /** The user chose to keep another account's data instead of signing in. */
  onCancelled(): void;
}

export function useCodeVerification(
  email: string,
  { onSignedIn, onCodeRejected, onCancelled }: Callbacks,
): CodeVerification {
  const client = useSyncClient();
  const { dialogs, haptics } = useServices();
  const { confirmWipe } = useLocalDataCheck();
  const [feedback, setFeedback] = useState<CodeVerification['feedback']>(null);

  async function askAboutOtherOwner(
    ownerEmail: string,
  ): Promise<'merge' | 'wipe' | 'cancel'> {
    const choice = await dialogs.showAlert({
      title: 'This device has another account’s Things',
      message: `They belong to ${ownerEmail}. Add them to ${email}, or remove them from this device?`,
      actions: [
        { id: 'merge', label: 'Add to my account' },
        { id: 'wipe', label: 'Remove them', isDestructive: true },
      ],
    });
    const isConfirmed = choice !== 'wipe' || (await confirmWipe());
    return choice && isConfirmed ? choice : 'cancel';
  }

  async function signIn(code: string): Promise<void> {
    const result = await client.verifyCode(email, code);
    if (result.status === 'otherOwner') {
      const choice = await askAboutOtherOwner(result.ownerEmail);
      await result.resolveOwnership(choice);
      if (choice === 'cancel') {
        return onCancelled();
      }
    }
    haptics.playFeedback('success');
    onSignedIn();
  }

  function showError(error: unknown): void {
    haptics.playFeedback('error');
    setFeedback({ message: getErrorMessage(error), isError: true });
    if (error instanceof SignInError && error.reason !== 'offline') {
      onCodeRejected();
    }
  }

  async function sendNewCode(): Promise<void> {
    await client.requestCode(email);
    onCodeRejected();
    setFeedback({ message: 'We sent a new code.', isError: false });
  }

  return {
    feedback,
    verifyCode: useAction((code: string) => {
      setFeedback(null);
      return signIn(code).catch(showError);
    }),
    resendCode: useAction(() => sendNewCode().catch(showError)),
  };
}
