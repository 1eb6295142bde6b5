import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { emailSchema } from '@data/account/CodeSignIn';
import { getErrorMessage } from '@data/errors';
import { useSyncClient } from '@data/sync/useSync';
import { Button } from '@web/components/Button';
import { TextField } from '@web/components/form/TextField';

import { CodeForm } from './CodeForm';
import styles from './SignIn.module.css';

const formSchema = z.object({ email: emailSchema });

interface SignInFormProps {
  title: string;
  message: string;
  defaultEmail?: string;
  /** Further buttons for the first step. */
  children?: ReactNode;
}

export function SignInForm({
  title,
  message,
  defaultEmail = '',
  children,
}: SignInFormProps): ReactElement {
  const client = useSyncClient();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail },
  });

  // autoFocus would run too early, while a dialog beneath still holds the focus.
  useEffect(() => form.setFocus('email'), [form, recipient]);

  async function requestCode({ email }: { email: string }): Promise<void> {
    try {
      await client.requestCode(email);
      setRecipient(email);
    } catch (error) {
      form.setError(
        'email',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
  }

  if (recipient !== null) {
    return <CodeForm email={recipient} onBack={() => setRecipient(null)} />;
  }
  return (
    <FormProvider {...form}>
      <form className={styles.form} onSubmit={form.handleSubmit(requestCode)}>
        <div>
          <h1>{title}</h1>
          <p>{message}</p>
        </div>
        <TextField
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          spellCheck={false}
        />
        <Button
          type="submit"
          variant="primary"
          isPending={form.formState.isSubmitting}
        >
          Send code
        </Button>
        {children}
      </form>
    </FormProvider>
  );
}
