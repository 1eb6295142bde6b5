import type { ReactElement } from 'react';
import { mdiCloudOffOutline } from '@mdi/js';

import type { MissingFile } from '@data/backup/exportBackup';
import { formatCount } from '@data/values/formatCount';

import { ColorTile } from './ColorTile';
import { RowGroup } from './RowGroup';

export function MissingFiles({
  files,
}: {
  files: MissingFile[];
}): ReactElement {
  return (
    <RowGroup
      isPaged
      title={`${formatCount(files.length, 'file')} not in this backup`}
      items={files}
      getRowProps={({ fileName, thingName }) => ({
        icon: <ColorTile icon={mdiCloudOffOutline} color="yellow" />,
        title: fileName,
        description: thingName,
      })}
    />
  );
}
