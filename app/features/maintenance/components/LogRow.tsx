import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Separator } from '@app/components/list/Separator';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { useToday } from '@data/hooks/useToday';
import { describeAttachments } from '@data/maintenance/describeMaintenance';
import { isOverdue } from '@data/maintenance/dueEntries';
import type { Attachment } from '@data/records/attachment';
import type { MaintenanceEntry } from '@data/records/entry';
import { formatDate } from '@data/values/calendarDate';
import { formatMoney } from '@data/values/formatMoney';

import { EntryPhotos } from './EntryPhotos';
import {
  TIMELINE_WIDTH,
  TimelineMarker,
  type TimelinePosition,
} from './TimelineMarker';

interface LogRowProps extends TimelinePosition {
  entry: MaintenanceEntry;
  attachments: Attachment[];
  /** Whether the entry's due date is still open. */
  isDue: boolean;
}

export function LogRow({
  entry,
  attachments,
  isDue,
  ...position
}: LogRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { locale } = useServices();
  const { isLargeText } = useTheme();
  const today = useToday();
  const { id, thingId, title, notes, cost, currency } = entry;
  const nextDue = isDue ? entry.nextDue : null;
  const overdueText = isOverdue(nextDue, today) && 'Overdue';
  const dateText = formatDate(entry.date, locale);
  const costText =
    cost !== null && formatMoney({ amount: cost, currency }, locale);
  const dueText = nextDue && `Next due ${formatDate(nextDue, locale)}`;
  const filesText = describeAttachments(
    attachments.filter(({ type }) => type === 'file'),
  );

  return (
    <View>
      <Separator inset={TIMELINE_WIDTH} />
      <Touchable
        feedback="highlight"
        aria-label={[title, dateText, costText, overdueText, dueText, filesText]
          .filter(Boolean)
          .join(', ')}
        onPress={() =>
          navigation.navigate('EntryEditor', { thingId, entryId: id })
        }
        style={styles.row}
      >
        <View style={!isLargeText && styles.heading}>
          <Text weight="500" style={styles.shrinking}>
            {title}
          </Text>
          {costText && (
            <Text variant="cardName" weight="400" color="textSecondary">
              {costText}
            </Text>
          )}
        </View>
        <View style={styles.captions}>
          <Text variant="caption" color="textSecondary">
            {dateText}
          </Text>
          {filesText !== '' && (
            <View style={styles.files}>
              <Icon name="paperclip" size={14} />
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.shrinking}
              >
                {filesText}
              </Text>
            </View>
          )}
        </View>
        {notes && (
          <Text variant="subtitle" numberOfLines={3} style={styles.detail}>
            {notes}
          </Text>
        )}
        {dueText && (
          <View style={[styles.captions, styles.detail]}>
            {overdueText && <Badge label={overdueText} tone="danger" />}
            <Text variant="caption" color="textSecondary">
              {dueText}
            </Text>
          </View>
        )}
      </Touchable>
      <EntryPhotos
        photos={attachments.filter(({ type }) => type === 'photo')}
        title={title}
      />
      <TimelineMarker {...position} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: TIMELINE_WIDTH,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  files: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
  shrinking: { flexShrink: 1 },
  detail: { marginTop: 6 },
});
