import type { ReactElement } from 'react';
import { mdiCheck } from '@mdi/js';
import upperFirst from 'lodash/upperFirst';
import { Link } from 'react-router';

import { useInventory } from '@data/hooks/useInventory';
import { usePagedItems } from '@data/hooks/usePagedItems';
import {
  describeDueDate,
  describeRepeat,
} from '@data/maintenance/describeMaintenance';
import type { ScheduleSection } from '@data/maintenance/schedule';
import { joinPhrases } from '@data/things/describeThing';
import { formatShortDate } from '@data/values/calendarDate';
import { Button } from '@web/components/Button';
import { ThingPicture } from '@web/components/Picture';
import { MoreRow, Section, SectionRow } from '@web/components/Section';
import { useThingPath } from '@web/hooks/useThingPath';
import textStyles from '@web/theme/text.module.css';

import { useOpenEntryEditor } from '../hooks/useOpenEntryEditor';
import styles from './Maintenance.module.css';

export function ScheduleGroup({
  section,
  today,
}: {
  section: ScheduleSection;
  today: string;
}): ReactElement {
  const { catalog, locale } = useInventory();
  const getThingPath = useThingPath();
  const openEditor = useOpenEntryEditor();
  const page = usePagedItems(section.items);

  return (
    <Section title={section.title}>
      {page.visibleItems.map(({ id, thing, date, entry }) => (
        <SectionRow
          key={id}
          icon={<ThingPicture thing={thing} size={44} />}
          title={
            <Link to={getThingPath(thing.id)}>
              {entry?.title ?? thing.name}
            </Link>
          }
          description={joinPhrases([
            entry && thing.name,
            catalog.formatPath(thing.parentId),
            entry?.repeatInterval ? describeRepeat(entry.repeatInterval) : null,
          ])}
        >
          <div className={styles.due}>
            <div
              className={
                section.id === 'overdue' ? textStyles.danger : undefined
              }
            >
              {upperFirst(describeDueDate(date, today))}
            </div>
            <div className={textStyles.caption}>
              {formatShortDate(date, today, locale)}
            </div>
          </div>
          {entry && (
            <Button
              variant="tonal"
              icon={mdiCheck}
              aria-label={`Mark done: ${entry.title}, ${thing.name}`}
              onPress={() =>
                openEditor({ thingId: thing.id, repeatOfEntryId: entry.id })
              }
            >
              Mark done
            </Button>
          )}
        </SectionRow>
      ))}
      <MoreRow {...page} />
    </Section>
  );
}
