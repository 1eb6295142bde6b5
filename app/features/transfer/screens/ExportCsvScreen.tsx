import { type ReactElement, useState } from 'react';

import { Hero } from '@app/components/Hero';
import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAction } from '@app/hooks/useAction';
import type { ScreenProps } from '@app/navigation/routes';
import { exportCsv } from '@data/csv/exportCsv';
import {
  EVERYTHING,
  listScopeOptions,
  listScopeThings,
  toScope,
} from '@data/documents/scope';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { formatCount } from '@data/values/formatCount';

import { MenuRow } from '../components/MenuRow';
import { TransferScreen } from '../components/TransferScreen';
import { useSaveOrShare } from '../hooks/useSaveOrShare';

export function ExportCsvScreen({
  route,
  navigation,
}: ScreenProps<'ExportCsv'>): ReactElement {
  const saveOrShareFile = useSaveOrShare();
  const inventory = useInventory();
  const catalog = useCatalog();
  const [scope, setScope] = useState(EVERYTHING);
  const selectedIds = route.params?.thingIds.filter(id => catalog.getThing(id));
  const scopeOptions = selectedIds ? [] : listScopeOptions(catalog);
  const thingIds =
    scope === EVERYTHING
      ? selectedIds
      : listScopeThings(catalog, toScope(scope)).map(thing => thing.id);
  const thingCount = thingIds?.length ?? catalog.thingCount;
  const shareCsv = useAction(async () => {
    const isDelivered = await saveOrShareFile(
      await exportCsv(inventory, thingIds),
    );
    if (isDelivered && navigation.isFocused()) {
      navigation.goBack();
    }
  }, 'Couldn’t export');

  return (
    <TransferScreen
      title="Export"
      primaryAction={{
        label: 'Export CSV',
        onPress: shareCsv.runAction,
        isLoading: shareCsv.isRunning,
        isDisabled: thingCount === 0,
      }}
    >
      <Hero
        icon="table-arrow-right"
        color="yellow"
        title={
          thingCount === 0
            ? 'No Things yet'
            : formatCount(thingCount, selectedIds ? 'selected Thing' : 'Thing')
        }
        message={
          thingCount === 0
            ? 'Add a Thing, then export it here.'
            : 'A CSV file that opens in Excel, Numbers and Google Sheets.'
        }
      />
      {scopeOptions.length > 1 && (
        <ListGroup>
          <MenuRow
            title="Include"
            options={scopeOptions}
            value={scope}
            onChange={setScope}
          />
        </ListGroup>
      )}
      <ListGroup footer="Photos, files and maintenance are only in the ZIP export.">
        <ListGroup.Row
          title="One row for each Thing"
          subtitle="With its location, value, dates, notes and details"
          leading={<IconTile icon="table-row" color="green" size={40} />}
        />
        <ListGroup.Row
          title="Edit many at once"
          subtitle="Change the file and import it to update your Things"
          leading={<IconTile icon="pencil-outline" color="purple" size={40} />}
        />
      </ListGroup>
    </TransferScreen>
  );
}
