import type { ReactElement } from 'react';
import { mdiChevronDown } from '@mdi/js';

import { Icon } from '../Icon';
import { Field, type FieldProps } from './Field';
import styles from './fields.module.css';

interface SelectProps<Value extends string> extends FieldProps {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      {inputProps => (
        <div className={styles.select}>
          <select
            {...inputProps}
            value={value}
            onChange={event => onChange(event.target.value as Value)}
          >
            {options.map(option => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <Icon path={mdiChevronDown} />
        </div>
      )}
    </Field>
  );
}
