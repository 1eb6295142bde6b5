import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@app/components/Button';
import { FormGroup } from '@app/components/form/FormGroup';
import { TextField } from '@app/components/form/TextField';
import { LegalLinks } from '@app/features/plans/components/LegalLinks';
import { useAction } from '@app/hooks/useAction';
import { emailSchema } from '@data/account/CodeSignIn';
import { getErrorMessage } from '@data/errors';
import { useSyncClient } from '@data/sync/useSync';

import { SignInHeading } from './SignInHeading';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const client = useSyncClient();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });

  async function requestCode({ email }: { email: string }): Promise<void> {
    try {
      await client.requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  }
  const submitEmail = useAction(() => handleSubmit(requestCode)());

  return (
    <>
      <SignInHeading title="Back up and sync">
        We’ll email you a code to sign in or create your account.
      </SignInHeading>
      <FormGroup>
        <TextField
          control={control}
          name="email"
          label="Email"
          placeholder="you@example.com"
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submitEmail.runAction()}
        />
      </FormGroup>
      <Button
        label="Send code"
        isLoading={submitEmail.isRunning}
        onPress={submitEmail.runAction}
      />
      <LegalLinks />
    </>
  );
}
