import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { ProgressBar } from '@app/components/ProgressBar';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { formatCount } from '@data/values/formatCount';

import type { Download } from '../hooks/useLocalDataCheck';

export function DownloadProgress({
  download: { completedCount, totalCount, cancelDownload },
}: {
  download: Download;
}): ReactElement {
  useAnnouncement(`Downloading ${formatCount(totalCount, 'file')}`);
  return (
    <ListGroup>
      <ListGroup.Row
        title="Downloading"
        value={`${completedCount} of ${formatCount(totalCount, 'file')}`}
      >
        <ProgressBar
          label="Download progress"
          value={completedCount}
          max={totalCount}
        />
      </ListGroup.Row>
      <ListGroup.ActionRow title="Cancel download" onPress={cancelDownload} />
    </ListGroup>
  );
}
