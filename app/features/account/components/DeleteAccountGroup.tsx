import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useSession } from '@data/sync/useSync';

export function DeleteAccountGroup(): ReactElement | null {
  const navigation = useAppNavigation();
  if (useSession().status !== 'signedIn') {
    return null;
  }
  return (
    <ListGroup footer="Removes your cloud data.">
      <ListGroup.Row
        title="Delete account"
        titleColor="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
