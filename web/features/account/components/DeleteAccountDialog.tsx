import { type ReactElement, useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import {
  ACCOUNT_DELETION_MESSAGE,
  SUBSCRIPTION_WARNING,
} from '@data/account/describePlan';
import { useMetadata } from '@data/hooks/useInventory';
import { useSyncClient } from '@data/sync/useSync';
import { Banner } from '@web/components/Banner';
import { Dialog } from '@web/components/dialog/Dialog';
import { Checkbox } from '@web/components/form/Checkbox';

import { useReloadApp } from '../hooks/useReloadApp';

export function DeleteAccountDialog(): ReactElement {
  const client = useSyncClient();
  const account = useMetadata('account');
  const reloadApp = useReloadApp();
  const [isUnderstood, setIsUnderstood] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => client.deleteAccount('wipe'),
    onSuccess: reloadApp,
  });

  return (
    <Dialog
      title="Delete your account?"
      error={error}
      confirm={{
        label: 'Delete account',
        variant: 'danger',
        isDisabled: !isUnderstood,
        isPending,
        onPress: mutate,
      }}
    >
      <Banner tone="danger" title={account?.email}>
        {ACCOUNT_DELETION_MESSAGE}
      </Banner>
      <p>
        Your phone keeps only what it has already downloaded. To keep
        everything, export a backup first.
      </p>
      {account?.plan === 'plus' && (
        <Banner tone="warning">{SUBSCRIPTION_WARNING}</Banner>
      )}
      <Checkbox isSelected={isUnderstood} onChange={setIsUnderstood}>
        I understand that this can’t be undone
      </Checkbox>
    </Dialog>
  );
}
