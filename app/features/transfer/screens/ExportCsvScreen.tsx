import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAction } from '@app/hooks/useAction';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { exportCsv } from '@data/csv/exportCsv';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { formatCount } from '@data/values/formatCount';

import { Hero } from '../components/Hero';
import { TransferScreen } from '../components/TransferScreen';

export function ExportCsvScreen({
  route,
  navigation,
}: ScreenProps<'ExportCsv'>): ReactElement {
  const { sharing } = useServices();
  const inventory = useInventory();
  const catalog = useCatalog();
  const thingIds = route.params?.thingIds.filter(id => catalog.getThing(id));
  const thingCount = thingIds?.length ?? catalog.thingCount;
  const share = useAction(async () => {
    const isShared = await sharing.shareFile(
      await exportCsv(inventory, thingIds),
    );
    if (isShared && navigation.isFocused()) {
      navigation.goBack();
    }
  }, 'Couldn’t export');

  return (
    <TransferScreen
      title="Export"
      primaryAction={{
        label: 'Export CSV',
        onPress: share.runAction,
        isLoading: share.isRunning,
        isDisabled: thingCount === 0,
      }}
    >
      <Hero
        icon="table-arrow-right"
        color="yellow"
        title={
          thingCount === 0
            ? 'No Things yet'
            : formatCount(thingCount, thingIds ? 'selected Thing' : 'Thing')
        }
        message={
          thingCount === 0
            ? 'Add a Thing, then export it here.'
            : 'A CSV file that opens in Excel, Numbers and Google Sheets.'
        }
      />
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
