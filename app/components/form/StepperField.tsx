import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { useTheme } from '@app/theme/useTheme';
import { toAsciiDigits } from '@data/values/toAsciiDigits';

import { Icon } from '../Icon';
import { Input } from '../Input';
import { ListRow } from '../list/ListRow';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';
import type { FieldProps } from './FieldProps';
import { OutlinedInput } from './OutlinedInput';
import { RowInput } from './RowInput';

const MIN_COUNT = 1;
const DIGIT_WIDTH = 11;

/** Text that is not a whole number gives NaN, which the form's schema rejects. */
function parseCount(text: string): number {
  const digits = toAsciiDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A field that holds a count from 1. It is only typed on Android, and where large text leaves no room for the buttons. */
export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const { colors, fontScale, isAndroid, isLargeText } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseCount(typedText), field.value)
    ? typedText
    : String(field.value ?? '');
  const count: number = field.value || 0;
  const canDecrease = count > MIN_COUNT;
  const TypedInput = isAndroid ? OutlinedInput : RowInput;
  const inputProps = {
    value: text,
    inputMode: 'numeric' as const,
    onBlur: field.onBlur,
    onChangeText(nextText: string) {
      setTypedText(nextText);
      field.onChange(parseCount(nextText));
    },
  };

  return (
    <View>
      {isAndroid || isLargeText ? (
        <TypedInput
          {...inputProps}
          label={label}
          inputRef={field.ref}
          hasError={fieldState.invalid}
        />
      ) : (
        <ListRow
          title={label}
          titleColor={fieldState.invalid ? 'danger' : 'text'}
          trailing={
            <View style={[styles.stepper, { backgroundColor: colors.fill }]}>
              <Touchable
                aria-label={`Decrease ${label.toLowerCase()}`}
                disabled={!canDecrease}
                onPress={() => field.onChange(count - 1)}
                style={styles.button}
              >
                <Icon
                  name="minus"
                  size={18}
                  color={canDecrease ? 'accent' : 'outline'}
                />
              </Touchable>
              <Input
                {...inputProps}
                ref={field.ref}
                aria-label={label}
                selectTextOnFocus
                style={[
                  styles.count,
                  {
                    width: Math.min(text.length, 7) * DIGIT_WIDTH * fontScale,
                  },
                ]}
              />
              <Touchable
                aria-label={`Increase ${label.toLowerCase()}`}
                onPress={() => field.onChange(count + 1)}
                style={styles.button}
              >
                <Icon name="plus" size={18} color="accent" />
              </Touchable>
            </View>
          }
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -8,
    borderRadius: 10,
  },
  button: {
    width: 44,
    height: 44,
    marginVertical: -5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {
    minWidth: 44,
    height: 44,
    marginVertical: -5,
    textAlign: 'center',
    fontWeight: '500',
  },
});
