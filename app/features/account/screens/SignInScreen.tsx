import { type ReactElement, useState } from 'react';

import { ModalScreen } from '@app/components/screen/ModalScreen';
import { useReturnResult } from '@app/navigation/results';
import { useMetadata } from '@data/hooks/useInventory';

import { CodeStep } from '../components/signIn/CodeStep';
import { EmailStep } from '../components/signIn/EmailStep';

export function SignInScreen(): ReactElement {
  const returnResult = useReturnResult<'SignIn'>();
  const formerEmail = useMetadata('account')?.email;
  const [email, setEmail] = useState(formerEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    const editEmail = (): void => setIsCodeSent(false);
    return (
      <ModalScreen
        isForm
        isLaterStep
        title="Sign in"
        cancelLabel="Back"
        onCancel={editEmail}
      >
        <CodeStep
          email={email}
          onSignedIn={() => returnResult('signedIn')}
          onCancelled={editEmail}
        />
      </ModalScreen>
    );
  }
  return (
    <ModalScreen isForm title="Sign in">
      <EmailStep
        initialEmail={email}
        onCodeSent={address => {
          setEmail(address);
          setIsCodeSent(true);
        }}
      />
    </ModalScreen>
  );
}
