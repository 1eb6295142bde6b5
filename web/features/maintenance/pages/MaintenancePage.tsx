import type { ReactElement } from 'react';
import { mdiWrenchOutline } from '@mdi/js';

import { getErrorMessage } from '@data/errors';
import { describeSchedule } from '@data/maintenance/describeMaintenance';
import { useSchedule } from '@data/maintenance/useSchedule';
import { EmptyState } from '@web/components/EmptyState';
import { ErrorState } from '@web/components/ErrorState';
import { Page } from '@web/components/page/Page';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';
import { DetailPanel } from '@web/features/detail/components/DetailPanel';
import textStyles from '@web/theme/text.module.css';

import { ScheduleGroup } from '../components/ScheduleGroup';

export function MaintenancePage(): ReactElement {
  const { sections, today, error, refetch } = useSchedule();
  return (
    <>
      <Page
        title="Maintenance"
        actions={
          sections?.[0] && (
            <p className={textStyles.secondary}>{describeSchedule(sections)}</p>
          )
        }
      >
        {error && (
          <ErrorState
            title="Due dates didn’t load"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        )}
        {sections?.map(section => (
          <ScheduleGroup key={section.id} section={section} today={today} />
        ))}
        {sections?.length === 0 && (
          <FirstSyncGate>
            <EmptyState
              icon={mdiWrenchOutline}
              title="Nothing due"
              message="Open a Thing and add a maintenance entry with a next due date. It then shows here."
            />
          </FirstSyncGate>
        )}
      </Page>
      <DetailPanel />
    </>
  );
}
