import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { TextLink } from '@app/components/TextLink';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { useSyncClient } from '@data/sync/useSync';

import { useLocalDataCheck } from '../hooks/useLocalDataCheck';
import { DownloadProgress } from './DownloadProgress';

export function SignOutGroup({ email }: { email: string }): ReactElement {
  const { dialogs } = useServices();
  const { isLargeText } = useTheme();
  const client = useSyncClient();
  const { confirmKeep, confirmWipe, download } = useLocalDataCheck();

  const signOut = useAction(async () => {
    const choice = await dialogs.showActionSheet({
      title: 'Keep data on this device?',
      message: 'Everything that has synced stays in your account either way.',
      actions: [
        { id: 'keep', label: 'Keep data' },
        { id: 'wipe', label: 'Remove data', isDestructive: true },
      ],
    });
    if (choice && (await (choice === 'keep' ? confirmKeep() : confirmWipe()))) {
      await client.signOut(choice);
    }
  }, 'Couldn’t sign out');

  if (download) {
    return <DownloadProgress download={download} />;
  }
  if (isLargeText) {
    return (
      <ListGroup>
        <ListGroup.Row title={email} />
        <ListGroup.Row
          title="Sign out"
          titleColor="danger"
          onPress={signOut.runAction}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListGroup.Row
        title={email}
        numberOfLines={1}
        trailing={
          <TextLink
            label="Sign out"
            color="danger"
            onPress={signOut.runAction}
          />
        }
      />
    </ListGroup>
  );
}
