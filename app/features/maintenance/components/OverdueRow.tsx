import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Separator } from '@app/components/list/Separator';
import { Text } from '@app/components/Text';
import { ThingPicture } from '@app/components/ThingPicture';
import { Touchable } from '@app/components/Touchable';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { describeDueDate } from '@data/maintenance/describeMaintenance';
import type { ScheduleItem } from '@data/maintenance/schedule';

interface OverdueRowProps {
  item: ScheduleItem;
  today: string;
}

const PICTURE_SIZE = 72;

export function OverdueRow({
  item: { thing, entry, date },
  today,
}: OverdueRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const dueText = describeDueDate(date, today);

  return (
    <View style={!isLargeText && styles.row}>
      <Separator
        inset={isLargeText ? SPACING.md : PICTURE_SIZE + 2 * SPACING.md}
      />
      <Touchable
        feedback="highlight"
        aria-label={`${entry?.title}, ${thing.name}, ${dueText}`}
        onPress={() => navigation.push('ThingDetail', { thingId: thing.id })}
        style={styles.summary}
      >
        <ThingPicture thing={thing} size={isLargeText ? 48 : PICTURE_SIZE} />
        <View style={styles.texts}>
          <Text weight="600" numberOfLines={isLargeText ? 4 : 2}>
            {entry?.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={isLargeText ? 2 : 1}
          >
            {thing.name}
          </Text>
          <View style={styles.due}>
            <Icon name="clock-alert-outline" size={14} color="danger" />
            <Text
              variant="caption"
              weight="600"
              color="danger"
              style={styles.texts}
            >
              {dueText}
            </Text>
          </View>
        </View>
      </Touchable>
      <Button
        label="Log"
        accessibilityLabel={`Log ${entry?.title}`}
        variant="tonal"
        size="pill"
        onPress={() =>
          navigation.navigate('EntryEditor', {
            thingId: thing.id,
            repeatOfEntryId: entry?.id,
          })
        }
        style={isLargeText ? styles.stackedButton : styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
  due: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  button: { marginRight: SPACING.md },
  stackedButton: { margin: SPACING.md, marginTop: 0 },
});
