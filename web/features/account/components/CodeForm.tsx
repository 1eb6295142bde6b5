import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { CODE_LENGTH } from '@data/account/CodeSignIn';
import { getErrorMessage, UserError } from '@data/errors';
import { useSyncClient } from '@data/sync/useSync';
import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { TextField } from '@web/components/form/TextField';

import styles from './SignIn.module.css';

const formSchema = z.object({
  code: z
    .string()
    .overwrite(text => text.replace(/\D/g, ''))
    .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email`),
});

export function CodeForm({
  email,
  onBack,
}: {
  email: string;
  onBack(): void;
}): ReactElement {
  const client = useSyncClient();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const showError = (error: unknown): void =>
    form.setError(
      'code',
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  const resend = useMutation({
    mutationFn: () => client.requestCode(email),
    onSuccess: () => form.reset(),
    onError: showError,
  });

  async function verifyCode(code: string): Promise<void> {
    const result = await client.verifyCode(email, code);
    if (result.status === 'otherOwner') {
      await result.resolveOwnership('cancel');
      throw new UserError(
        `This tab holds changes for ${result.ownerEmail}. Sign in with that address, or discard them first.`,
      );
    }
  }

  return (
    <FormProvider {...form}>
      <form
        className={styles.form}
        onSubmit={form.handleSubmit(({ code }) =>
          verifyCode(code).catch(showError),
        )}
      >
        <div>
          <h1>Check your email</h1>
          <p>
            We sent a {CODE_LENGTH}-digit code to <strong>{email}</strong>.
          </p>
        </div>
        <div className={styles.code}>
          <TextField
            name="code"
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        </div>
        {resend.isSuccess && (
          <Banner tone="accent">A new code is on its way.</Banner>
        )}
        <Button
          type="submit"
          variant="primary"
          isPending={form.formState.isSubmitting}
        >
          Sign in
        </Button>
        <div className={styles.alternatives}>
          <Button
            variant="link"
            isPending={resend.isPending}
            onPress={() => resend.mutate()}
          >
            Send a new code
          </Button>
          <Button variant="link" onPress={onBack}>
            Use another email
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}
