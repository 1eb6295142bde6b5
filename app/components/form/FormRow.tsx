import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type FieldPath,
  type FieldValues,
  useFormState,
} from 'react-hook-form';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { FieldError, HideFieldErrorContext } from './FieldError';
import type { FieldProps } from './FieldProps';

const MIN_WINDOW_WIDTH = 380;

interface FormRowProps<Values extends FieldValues> {
  control: FieldProps<Values>['control'];
  /** The fields of `children`, whose errors take the row's full width. */
  names: FieldPath<Values>[];
  children: [ReactElement, ReactElement];
  /** The first field's width as a multiple of the second's. */
  widthRatio?: number;
}

/** Two fields, side by side on Android when both fit. */
export function FormRow<Values extends FieldValues>({
  control,
  names,
  children,
  widthRatio = 1,
}: FormRowProps<Values>): ReactElement {
  const { isAndroid, fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const formState = useFormState({ control, name: names });

  if (!isAndroid) {
    return (
      <>
        {children[0]}
        {children[1]}
      </>
    );
  }
  // Both layouts have one tree, so that a rotation keeps a field's focus and picker.
  const isRow = width / fontScale >= MIN_WINDOW_WIDTH;
  return (
    <View>
      <View style={[styles.fields, isRow && styles.row]}>
        <HideFieldErrorContext value={isRow}>
          <View style={isRow && { flex: widthRatio }}>{children[0]}</View>
          <View style={isRow && styles.second}>{children[1]}</View>
        </HideFieldErrorContext>
      </View>
      {isRow &&
        names.map((name, index) => (
          <FieldError
            key={name}
            message={control.getFieldState(name, formState).error?.message}
            align={index > 0 ? 'right' : undefined}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  second: { flex: 1 },
});
