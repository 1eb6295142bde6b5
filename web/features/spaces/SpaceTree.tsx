import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { mdiPlus } from '@mdi/js';

import { useCatalog } from '@data/hooks/useInventory';
import {
  flattenTree,
  listBranches,
  type TreeRow,
} from '@data/things/spaceTree';
import { Button } from '@web/components/Button';
import { useIsInventoryLoaded } from '@web/features/account/hooks/useIsInventoryLoaded';
import { useOpenThingEditor } from '@web/features/editor/hooks/useOpenThingEditor';
import { useListParams } from '@web/features/things/hooks/useListParams';
import { parseListParams } from '@web/features/things/listParams';
import textStyles from '@web/theme/text.module.css';

import styles from './SpaceTree.module.css';
import { SpaceTreeRow } from './SpaceTreeRow';

/** A tree with more spaces and containers than this starts collapsed. */
const MAX_EXPANDED_ROW_COUNT = 24;

const PLACEHOLDER_WIDTHS = ['45%', '60%', '35%'];

function TreePlaceholder(): ReactElement {
  return (
    <div aria-hidden>
      {PLACEHOLDER_WIDTHS.map(width => (
        <div key={width} className={styles.placeholder}>
          <span />
          <span style={{ width }} />
        </div>
      ))}
    </div>
  );
}

export function SpaceTree(): ReactElement {
  const catalog = useCatalog();
  const isLoaded = useIsInventoryLoaded();
  const { addThing } = useOpenThingEditor();
  const [{ in: currentId, view, sort, order }] = useListParams();
  const listParams = useMemo(
    () => ({ ...parseListParams(''), view, sort, order }),
    [view, sort, order],
  );
  const [expansionById, setExpansionById] = useState<Record<string, boolean>>(
    {},
  );
  const setExpanded = useCallback(
    (id: string, isExpanded: boolean) =>
      setExpansionById(current => ({ ...current, [id]: isExpanded })),
    [],
  );

  const rows = useMemo(() => {
    // The rows walk the whole catalog, which each page of the first sync changes.
    if (!isLoaded) {
      return [];
    }
    const branchCount = catalog
      .getAllThings('updated')
      .filter(({ kind }) => kind !== 'item').length;
    const isExpanded = ({ thing }: TreeRow): boolean =>
      expansionById[thing.id] ?? branchCount <= MAX_EXPANDED_ROW_COUNT;
    return listBranches(catalog, catalog.getTopLevel())
      .flatMap(root => flattenTree(catalog, root, isExpanded))
      .map(row => ({
        ...row,
        isExpanded: isExpanded(row),
        thingCount: catalog.countDescendants(row.thing.id),
      }));
  }, [catalog, expansionById, isLoaded]);

  return (
    <div className={styles.tree}>
      <div className={styles.header}>
        <span id="spaces-title">Spaces</span>
        <Button
          variant="plain"
          icon={mdiPlus}
          aria-label="Add a space"
          onPress={() => addThing({ kind: 'space' })}
        />
      </div>
      {!isLoaded && <TreePlaceholder />}
      {rows.length === 0 && isLoaded ? (
        <p className={textStyles.caption}>
          Add a room or a shed, then drag Things onto it.
        </p>
      ) : (
        <ul aria-labelledby="spaces-title">
          {rows.map(row => (
            <SpaceTreeRow
              key={row.thing.id}
              {...row}
              listParams={listParams}
              isCurrent={row.thing.id === currentId}
              onExpandedChange={setExpanded}
            />
          ))}
        </ul>
      )}
    </div>
  );
}
