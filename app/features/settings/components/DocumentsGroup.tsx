import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

export function DocumentsGroup(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup header="Documents">
      <ListGroup.LinkRow
        title="Insurance report"
        value="PDF"
        leading={<IconTile icon="shield-home-outline" color="blue" size={32} />}
        onPress={() => navigation.navigate('InsuranceReport')}
      />
      <ListGroup.LinkRow
        title="Print labels"
        leading={<IconTile icon="qrcode" color="orange" size={32} />}
        onPress={() => navigation.navigate('Labels')}
      />
    </ListGroup>
  );
}
