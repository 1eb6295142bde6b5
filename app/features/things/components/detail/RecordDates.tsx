import type { ReactElement } from 'react';

import { Text } from '@app/components/Text';
import { useServices } from '@app/services/useServices';
import type { Thing } from '@data/records/thing';
import { joinPhrases } from '@data/things/describeThing';
import { formatDate, toCalendarDate } from '@data/values/calendarDate';

export function RecordDates({ thing }: { thing: Thing }): ReactElement {
  const { locale } = useServices();
  const createdDate = toCalendarDate(thing.createdAt);
  const updatedDate = toCalendarDate(thing.updatedAt);
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {joinPhrases([
        `Added ${formatDate(createdDate, locale)}`,
        updatedDate > createdDate &&
          `Updated ${formatDate(updatedDate, locale)}`,
      ])}
    </Text>
  );
}
