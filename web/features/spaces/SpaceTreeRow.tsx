import { memo, type ReactElement } from 'react';
import { mdiChevronDown, mdiChevronRight } from '@mdi/js';
import { Link } from 'react-router';

import { useInventory } from '@data/hooks/useInventory';
import type { TreeRow } from '@data/things/spaceTree';
import { Icon } from '@web/components/Icon';
import { ThingPicture } from '@web/components/Picture';
import { showErrorToast } from '@web/components/toast/showToast';
import { TreeIndent } from '@web/components/TreeIndent';
import { moveWithUndo } from '@web/features/move/moveWithUndo';
import {
  formatListParams,
  type ListParams,
} from '@web/features/things/listParams';
import { useIsPanelDocked } from '@web/hooks/useIsPanelDocked';
import textStyles from '@web/theme/text.module.css';

import styles from './SpaceTree.module.css';
import { startThingDrag, useThingDrop } from './useThingDrag';

interface SpaceTreeRowProps extends TreeRow {
  thingCount: number;
  /** The list that the row's link narrows to its contents. */
  listParams: ListParams;
  isExpanded: boolean;
  isCurrent: boolean;
  onExpandedChange(id: string, isExpanded: boolean): void;
}

function Row({
  thing,
  lastSiblingFlags,
  thingCount,
  listParams,
  isExpandable,
  isExpanded,
  isCurrent,
  onExpandedChange,
}: SpaceTreeRowProps): ReactElement {
  const inventory = useInventory();
  const pathname = useIsPanelDocked() ? `/thing/${thing.id}` : '/';
  const dropProps = useThingDrop(thingIds =>
    moveWithUndo(inventory, thingIds, thing.id).catch(showErrorToast),
  );

  return (
    <li
      className={styles.row}
      aria-level={lastSiblingFlags.length + 1}
      {...dropProps}
    >
      {isExpandable && (
        <button
          type="button"
          className={styles.toggle}
          aria-label={`Contents of ${thing.name}`}
          aria-expanded={isExpanded}
          onClick={() => onExpandedChange(thing.id, !isExpanded)}
        >
          <Icon path={isExpanded ? mdiChevronDown : mdiChevronRight} />
        </button>
      )}
      <Link
        to={{
          pathname,
          search: formatListParams({ ...listParams, in: thing.id }),
        }}
        aria-current={isCurrent}
        className={styles.link}
        onDragStart={event => startThingDrag(event, [thing.id])}
      >
        <TreeIndent lastSiblingFlags={lastSiblingFlags} />
        <ThingPicture thing={thing} size={26} />
        <span className={textStyles.truncated}>{thing.name}</span>{' '}
        <span className={styles.count}>{thingCount.toLocaleString('en')}</span>
      </Link>
    </li>
  );
}

export const SpaceTreeRow = memo(Row);
