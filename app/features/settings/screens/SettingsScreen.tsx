import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import { AccountSettingsGroup } from '@app/features/account/components/AccountSettingsGroup';
import { DeleteAccountGroup } from '@app/features/account/components/DeleteAccountGroup';
import { TransferSettings } from '@app/features/transfer/components/TransferSettings';
import type { ScreenProps } from '@app/navigation/routes';
import { useDeletedThings } from '@data/hooks/useThingQueries';

import { AppSignature } from '../components/AppSignature';
import { DocumentsGroup } from '../components/DocumentsGroup';
import { PreferencesGroup } from '../components/PreferencesGroup';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const deletedCount = useDeletedThings().data?.length;
  return (
    <Screen title="Settings">
      <AccountSettingsGroup />
      <PreferencesGroup />
      <DocumentsGroup />
      <TransferSettings />
      <ListGroup>
        <ListGroup.LinkRow
          title="Recently deleted"
          value={deletedCount ? String(deletedCount) : undefined}
          leading={<IconTile icon="trash-can-outline" color="gray" size={32} />}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <ListGroup.LinkRow
          title="About"
          leading={
            <IconTile icon="information-outline" color="teal" size={32} />
          }
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <DeleteAccountGroup />
      <AppSignature logoSize={44} />
    </Screen>
  );
}
