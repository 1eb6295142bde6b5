import { type ReactElement, useMemo, useState } from 'react';
import { mdiCheckCircle } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import {
  Autocomplete,
  ListBox,
  ListBoxItem,
  ListLayout,
  Text,
  Virtualizer,
} from 'react-aria-components';

import { ValidationError } from '@data/errors';
import { useCatalog } from '@data/hooks/useInventory';
import { describeParent, findMoveProblem } from '@data/things/describeParent';
import { HIERARCHY_MESSAGES } from '@data/things/hierarchy';
import { listParentRows, type ParentRow } from '@data/things/parentRows';
import { describeNoMatches } from '@data/things/thingNotices';
import type { TreeNode } from '@data/things/tree';
import { Dialog } from '@web/components/dialog/Dialog';
import { useCloseDialog } from '@web/components/dialog/useDialog';
import { Icon } from '@web/components/Icon';
import { Picture, ThingPicture } from '@web/components/Picture';
import { SearchField } from '@web/components/SearchField';
import { TreeIndent } from '@web/components/TreeIndent';

import styles from './ParentDialog.module.css';

const TOP_LEVEL_KEY = 'topLevel';
const LAYOUT_OPTIONS = { rowHeight: 52 };

interface Option {
  id: string;
  name: string;
  description: string;
  /** Null for the top level. */
  row: ParentRow | null;
}

interface ParentDialogProps {
  title: string;
  movedThings: TreeNode[];
  /** Called only with a parent that can hold the Things. */
  onChoose(parentId: string | null): Promise<void> | void;
}

export function ParentDialog({
  title,
  movedThings,
  onChoose,
}: ParentDialogProps): ReactElement {
  const catalog = useCatalog();
  const closeDialog = useCloseDialog();
  const [query, setQuery] = useState('');
  const options = useMemo(() => {
    const parents = listParentRows(catalog, query).map((row): Option => ({
      id: row.thing.id,
      name: row.thing.name,
      description: describeParent(
        catalog,
        movedThings,
        row,
        findMoveProblem(catalog, movedThings, row.thing.id),
      ),
      row,
    }));
    const topLevel = {
      id: TOP_LEVEL_KEY,
      name: 'Top level',
      description: 'Not inside anything',
      row: null,
    };
    return query.trim() === '' ? [topLevel, ...parents] : parents;
  }, [catalog, movedThings, query]);

  const { mutate: chooseParent, error } = useMutation({
    async mutationFn(key: string) {
      const parentId = key === TOP_LEVEL_KEY ? null : key;
      const problem = findMoveProblem(catalog, movedThings, parentId);
      if (problem) {
        throw new ValidationError('parentId', HIERARCHY_MESSAGES[problem]);
      }
      await onChoose(parentId);
    },
    onSuccess: closeDialog,
  });

  return (
    <Dialog title={title} error={error}>
      <Autocomplete inputValue={query} onInputChange={setQuery}>
        <SearchField
          label="Search spaces and containers"
          isCombobox
          autoFocus
        />
        <Virtualizer layout={ListLayout} layoutOptions={LAYOUT_OPTIONS}>
          <ListBox
            aria-label="Spaces and containers"
            items={options}
            className={styles.list}
            renderEmptyState={() => (
              <p className={styles.empty}>{describeNoMatches(query).title}</p>
            )}
            onAction={key => chooseParent(String(key))}
          >
            {({ id, name, description, row }) => (
              <ListBoxItem textValue={name} className={styles.option}>
                <TreeIndent lastSiblingFlags={row?.lastSiblingFlags ?? []} />
                {row ? (
                  <ThingPicture thing={row.thing} size={34} />
                ) : (
                  <Picture
                    photo={null}
                    appearance={{ icon: 'home', color: 'gray' }}
                    size={34}
                  />
                )}
                <div className={styles.text}>
                  <Text slot="label">{name}</Text>
                  <Text slot="description">{description}</Text>
                </div>
                {movedThings.every(
                  ({ parentId }) => (parentId ?? TOP_LEVEL_KEY) === id,
                ) && (
                  <Icon
                    path={mdiCheckCircle}
                    size={20}
                    label="Where it is now"
                  />
                )}
              </ListBoxItem>
            )}
          </ListBox>
        </Virtualizer>
      </Autocomplete>
    </Dialog>
  );
}
