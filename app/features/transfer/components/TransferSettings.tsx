import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useMetadata } from '@data/hooks/useInventory';

import { useLastExportLabel } from '../hooks/useLastExportLabel';

export function TransferSettings(): ReactElement {
  const navigation = useAppNavigation();
  const isGuest = useMetadata('ownerId') === null;
  const lastExportLabel = useLastExportLabel();
  return (
    <ListGroup
      header="Your data"
      footer={
        isGuest
          ? 'This device holds the only copy of your Things. Export a backup to keep them safe.'
          : 'A backup holds every Thing as JSON, with its photos and files.'
      }
    >
      <ListGroup.LinkRow
        title="Export"
        subtitle={`Last export: ${lastExportLabel}`}
        value="ZIP"
        leading={<IconTile icon="tray-arrow-up" color="purple" size={32} />}
        onPress={() => navigation.navigate('Export')}
      />
      <ListGroup.LinkRow
        title="Restore a backup"
        leading={<IconTile icon="backup-restore" color="teal" size={32} />}
        onPress={() => navigation.navigate('RestoreBackup')}
      />
      <ListGroup.LinkRow
        title="Import a spreadsheet"
        value="CSV"
        leading={<IconTile icon="table-arrow-left" color="green" size={32} />}
        onPress={() => navigation.navigate('ImportCsv')}
      />
      <ListGroup.LinkRow
        title="Export a spreadsheet"
        value="CSV"
        leading={<IconTile icon="table-arrow-right" color="yellow" size={32} />}
        onPress={() => navigation.navigate('ExportCsv')}
      />
    </ListGroup>
  );
}
