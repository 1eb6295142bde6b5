import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@app/components/list/ListRow';
import { Text } from '@app/components/Text';
import { ThingPicture } from '@app/components/ThingPicture';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import {
  describeDueDate,
  isDueSoon,
} from '@data/maintenance/describeMaintenance';
import type { ScheduleItem } from '@data/maintenance/schedule';
import { formatShortDate } from '@data/values/calendarDate';

interface UpcomingRowProps {
  item: ScheduleItem;
  today: string;
}

/** A job opens its prefilled entry, and a warranty opens its Thing. */
export function UpcomingRow({
  item: { thing, entry, date },
  today,
}: UpcomingRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { locale } = useServices();
  const { isLargeText } = useTheme();
  const title = entry ? entry.title : thing.name;
  const subtitle = entry ? thing.name : 'Warranty ends';
  const dateText = formatShortDate(date, today, locale);
  const dueText = describeDueDate(date, today);

  function openItem(): void {
    if (entry) {
      navigation.navigate('EntryEditor', {
        thingId: thing.id,
        repeatOfEntryId: entry.id,
      });
    } else {
      navigation.push('ThingDetail', { thingId: thing.id });
    }
  }

  const due = (
    <View style={!isLargeText && styles.due}>
      <Text variant="chip" color={isDueSoon(date, today) ? 'warning' : 'text'}>
        {dateText}
      </Text>
      <Text variant="caption" color="textSecondary">
        {dueText}
      </Text>
    </View>
  );

  return (
    <ListRow
      title={title}
      titleWeight="500"
      subtitle={subtitle}
      numberOfLines={isLargeText ? 4 : 2}
      accessibilityLabel={[title, subtitle, dateText, dueText].join(', ')}
      leading={<ThingPicture thing={thing} size={48} />}
      trailing={!isLargeText && due}
      onPress={openItem}
      style={styles.row}
    >
      {isLargeText && due}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingLeft: SPACING.md },
  due: { alignItems: 'flex-end' },
});
