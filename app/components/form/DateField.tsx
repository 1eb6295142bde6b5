import type { ReactElement } from 'react';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { formatDate, getToday } from '@data/values/calendarDate';

import { IconButton } from '../IconButton';
import { Reveal } from '../screen/Reveal';
import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { ValueField } from './ValueField';

interface DateFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  /** Hides the button that clears the date. */
  isRequired?: boolean;
  minimumDate?: string;
}

/** A field that holds a YYYY-MM-DD date, or null. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  isRequired = false,
  minimumDate,
}: DateFieldProps<Values>): ReactElement {
  const {
    locale,
    views: { DatePicker },
  } = useServices();
  const { colors, colorScheme, isAndroid } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string | null = field.value || null;
  const today = getToday();
  const initialDate =
    date ?? (minimumDate && minimumDate > today ? minimumDate : today);

  function togglePicker(): void {
    Keyboard.dismiss();
    // The iOS calendar reports no tap on the day that it already shows as selected.
    if (!isOpen && !isAndroid && !date) {
      field.onChange(initialDate);
    }
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    field.onChange(null);
  }

  function selectDate(selectedDate: string): void {
    // The iOS calendar stays open, because it also reports a change of month or year.
    setIsOpen(!isAndroid);
    field.onChange(selectedDate);
  }

  return (
    <View>
      <ValueField
        label={label}
        valueText={date ? formatDate(date, locale) : 'None'}
        isEmpty={!date}
        onPress={togglePicker}
        icons={{ android: 'calendar' }}
        hasError={fieldState.invalid}
        accessory={
          date &&
          !isRequired && (
            <IconButton
              icon="close-circle-outline"
              glyphSize={20}
              color="textSecondary"
              label={`Clear ${label.toLowerCase()}`}
              onPress={clearDate}
            />
          )
        }
      />
      {/* A failed save focuses a text field with an error, and this field takes no focus. */}
      {fieldState.error && (
        <Reveal>
          <FieldError message={fieldState.error.message} />
        </Reveal>
      )}
      {isOpen && (
        <Reveal>
          <DatePicker
            value={initialDate}
            minimumDate={minimumDate}
            accentColor={colors.accent}
            colorScheme={colorScheme}
            onSelect={selectDate}
            onDismiss={() => setIsOpen(false)}
          />
        </Reveal>
      )}
    </View>
  );
}
