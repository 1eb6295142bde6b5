import { type ReactElement, useState } from 'react';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { Hero } from '@app/components/Hero';
import { ListGroup } from '@app/components/list/ListGroup';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { useToast } from '@app/components/toast/useToast';
import { useManageSubscription } from '@app/features/plans/hooks/useManageSubscription';
import { useAction } from '@app/hooks/useAction';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import {
  ACCOUNT_DELETION_MESSAGE,
  SUBSCRIPTION_WARNING,
} from '@data/account/describePlan';
import { useSession, useSyncClient } from '@data/sync/useSync';

import { DownloadProgress } from '../components/DownloadProgress';
import { useLocalDataCheck } from '../hooks/useLocalDataCheck';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { dialogs } = useServices();
  const { account } = useSession();
  const client = useSyncClient();
  const showToast = useToast();
  const manageSubscription = useManageSubscription();
  const { confirmKeep, download } = useLocalDataCheck();
  const [keepsData, setKeepsData] = useState(true);

  const deleteAccount = useAction(async () => {
    if (keepsData) {
      // The kept copy must include what other devices added.
      await client.resumeSync();
      if (!navigation.isFocused() || !(await confirmKeep())) {
        return;
      }
    }
    const choice = await dialogs.showAlert({
      title: 'Delete your account?',
      message: keepsData
        ? 'This device will hold the only copy of your Things.'
        : 'Your Things will be removed from this device too.',
      actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (choice) {
      await client.deleteAccount(keepsData ? 'keep' : 'wipe');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      showToast({ message: 'Your account was deleted' });
    }
  }, 'Couldn’t delete your account');

  return (
    <ModalScreen title="Delete account">
      <Hero
        icon="account-remove-outline"
        color="danger"
        title="Before you go"
        message={ACCOUNT_DELETION_MESSAGE}
      />
      {account?.plan === 'plus' && (
        <Banner
          tone="warning"
          icon="credit-card-outline"
          message={SUBSCRIPTION_WARNING}
          actions={[
            { label: 'Manage subscription', onPress: manageSubscription },
          ]}
        />
      )}
      <ListGroup footer="Holdall keeps working without an account.">
        {account && <ListGroup.Row overline="Account" title={account.email} />}
        <ListGroup.SwitchRow
          title="Keep data on this device"
          isOn={keepsData}
          isDisabled={deleteAccount.isRunning}
          onChange={setKeepsData}
        />
        <ListGroup.LinkRow
          title="Export a backup first"
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
      {download ? (
        <DownloadProgress download={download} />
      ) : (
        <Button
          variant="danger"
          label="Delete account"
          isLoading={deleteAccount.isRunning}
          onPress={deleteAccount.runAction}
        />
      )}
    </ModalScreen>
  );
}
