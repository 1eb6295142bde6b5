import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';

import type { DatePickerProps } from '@app/services/NativeViews';

interface CommonOptions {
  mode: 'date';
  value: Date;
  minimumDate: Date | undefined;
  onValueChange(event: unknown, date: Date): void;
}

/** dayjs parses and formats in the local time zone, as the picker displays. */
function getCommonOptions({
  value,
  minimumDate,
  onSelect,
}: DatePickerProps): CommonOptions {
  return {
    mode: 'date',
    value: dayjs(value).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    onValueChange: (_event, date) => onSelect(dayjs(date).format('YYYY-MM-DD')),
  };
}

/** Opens once: the library's component resets the selection on every render. */
function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getCommonOptions(props),
      onDismiss: props.onDismiss,
    });
  });
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export function DatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...props} />;
  }
  return (
    <DateTimePicker
      {...getCommonOptions(props)}
      display="inline"
      accentColor={props.accentColor}
      themeVariant={props.colorScheme}
    />
  );
}
