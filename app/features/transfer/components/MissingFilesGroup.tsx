import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import type { MissingFile } from '@data/backup/exportBackup';
import { formatCount } from '@data/values/formatCount';

import { PagedGroup } from './PagedGroup';

export function MissingFilesGroup({
  files,
}: {
  files: MissingFile[];
}): ReactElement {
  return (
    <PagedGroup
      header={`${formatCount(files.length, 'file')} not in this backup`}
      items={files}
      getRowProps={({ fileName, thingName }) => ({
        title: fileName,
        subtitle: thingName,
        leading: <Icon name="cloud-off-outline" size={24} color="warning" />,
      })}
    />
  );
}
