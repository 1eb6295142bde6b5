import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { ProgressBar } from '@app/components/ProgressBar';
import { ThingPicture } from '@app/components/ThingPicture';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import type { ThingSummary } from '@data/catalog/ThingSummary';

import type { ContentsCheck } from '../hooks/useContentsCheck';

interface CheckProgressProps {
  parent: ThingSummary;
  check: ContentsCheck;
}

export function CheckProgress({
  parent,
  check: { children, missing },
}: CheckProgressProps): ReactElement {
  const foundCount = children.length - missing.length;
  const progress = `${foundCount} of ${children.length} found`;
  useAnnouncement(progress);
  return (
    <ListGroup>
      <ListGroup.Row
        title={parent.name}
        titleWeight="600"
        subtitle={progress}
        numberOfLines={2}
        leading={<ThingPicture thing={parent} size={56} />}
      >
        <ProgressBar
          label="Things found"
          value={foundCount}
          max={children.length}
        />
      </ListGroup.Row>
    </ListGroup>
  );
}
