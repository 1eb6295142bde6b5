import { type ReactElement, useMemo } from 'react';
import { mdiPlus } from '@mdi/js';
import { Link } from 'react-router';

import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { usePagedItems } from '@data/hooks/usePagedItems';
import { useToday } from '@data/hooks/useToday';
import { isOverdue } from '@data/maintenance/dueEntries';
import { describeChild, describeContents } from '@data/things/describeThing';
import { Badge } from '@web/components/Badge';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Menu, MenuItem } from '@web/components/Menu';
import { ThingPicture } from '@web/components/Picture';
import { AddSeveralDialog } from '@web/features/editor/components/AddSeveralDialog';
import { useOpenThingEditor } from '@web/features/editor/hooks/useOpenThingEditor';
import { useThingPath } from '@web/hooks/useThingPath';
import textStyles from '@web/theme/text.module.css';

import { DetailSection } from './DetailSection';
import styles from './ThingDetail.module.css';

export function ContentsSection({
  thingId,
}: {
  thingId: string;
}): ReactElement {
  const { locale } = useInventory();
  const catalog = useCatalog();
  const today = useToday();
  const getThingPath = useThingPath();
  const openDialog = useOpenDialog();
  const { addThing } = useOpenThingEditor();
  const children = useMemo(
    () => catalog.sortByName(catalog.getChildren(thingId)),
    [catalog, thingId],
  );
  const { visibleItems, moreLabel, showMore } = usePagedItems(children);

  return (
    <DetailSection
      title="Contains"
      action={
        <Menu
          trigger={
            <Button variant="link" icon={mdiPlus}>
              Add
            </Button>
          }
        >
          <MenuItem onAction={() => addThing({ parentId: thingId })}>
            Add a Thing
          </MenuItem>
          <MenuItem
            onAction={() => openDialog(<AddSeveralDialog parentId={thingId} />)}
          >
            Paste a list
          </MenuItem>
        </Menu>
      }
    >
      <p className={textStyles.secondary}>
        {describeContents(catalog, thingId, locale)}
      </p>
      <ul>
        {visibleItems.map(child => (
          <li key={child.id}>
            <Link to={getThingPath(child.id)} className={styles.row}>
              <ThingPicture thing={child} size={36} />
              <span className={styles.rowText}>
                <span>{child.name}</span>
                <span>{describeChild(catalog, child, today, locale)}</span>
              </span>
              {isOverdue(child.nextDue, today) && (
                <Badge tone="danger">Overdue</Badge>
              )}
            </Link>
          </li>
        ))}
      </ul>
      {moreLabel && (
        <Button variant="link" onPress={showMore}>
          {moreLabel}
        </Button>
      )}
    </DetailSection>
  );
}
