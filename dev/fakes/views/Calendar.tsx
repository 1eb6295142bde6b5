import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import dayjs from 'dayjs';

import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { DatePickerProps } from '@app/services/NativeViews';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

type CalendarProps = Pick<
  DatePickerProps,
  'value' | 'minimumDate' | 'accentColor' | 'onSelect'
>;

/** A month grid. Each day is a button whose label is its date, YYYY-MM-DD. */
export function Calendar({
  value,
  minimumDate = '',
  accentColor,
  onSelect,
}: CalendarProps): ReactElement {
  const [month, setMonth] = useState(dayjs(value).startOf('month'));
  const dates = Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.add(index, 'day'),
  );
  return (
    <View testID="system-calendar" style={styles.calendar}>
      <View style={styles.header}>
        <Text variant="cardName" style={styles.month}>
          {month.format('MMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-double-left"
          label="Previous year"
          color="accent"
          onPress={() => setMonth(month.add(-1, 'year'))}
        />
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="accent"
          onPress={() => setMonth(month.add(-1, 'month'))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="accent"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
        <IconButton
          icon="chevron-double-right"
          label="Next year"
          color="accent"
          onPress={() => setMonth(month.add(1, 'year'))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="tab"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
        <View style={{ width: `${month.day() * 14.28}%` }} />
        {dates.map(day => {
          const date = day.format('YYYY-MM-DD');
          const unselectedColor = date < minimumDate ? 'outline' : 'text';
          return (
            <Touchable
              key={date}
              aria-label={date}
              aria-selected={date === value}
              disabled={date < minimumDate}
              onPress={() => onSelect(date)}
              style={styles.cell}
            >
              <View
                style={[
                  styles.day,
                  date === value && { backgroundColor: accentColor },
                ]}
              >
                <Text
                  variant="navigation"
                  weight="400"
                  color={date === value ? 'onAccent' : unselectedColor}
                >
                  {day.date()}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'stretch', padding: 8 },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
