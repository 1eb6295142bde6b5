import { type ReactElement, useMemo } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useCatalog } from '@data/hooks/useInventory';
import { formatCount } from '@data/values/formatCount';

import { SpaceRow } from './SpaceRow';

export function UnassignedGroup(): ReactElement {
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const things = useMemo(
    () =>
      catalog
        .getTopLevel()
        .filter(({ kind }) => kind !== 'space')
        .flatMap(thing => [thing, ...catalog.getDescendants(thing.id)]),
    [catalog],
  );
  return (
    <ListGroup>
      {things.length > 0 && (
        <SpaceRow
          title="Not in a space"
          subtitle={formatCount(things.length, 'Thing')}
          leading={<IconTile icon="tray-full" color="gray" size={48} />}
          contents={things}
          onPress={() => navigation.navigate('UnassignedThings')}
        />
      )}
    </ListGroup>
  );
}
