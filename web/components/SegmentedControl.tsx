import type { ReactElement } from 'react';
import { ToggleButton, ToggleButtonGroup } from 'react-aria-components';

import { Icon } from './Icon';
import styles from './SegmentedControl.module.css';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** An option with an icon shows the icon alone. */
  options: { value: Value; label: string; icon?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <ToggleButtonGroup
      aria-label={label}
      className={styles.control}
      disallowEmptySelection
      selectedKeys={[value]}
      onSelectionChange={([key]) => onChange(key as Value)}
    >
      {options.map(option => (
        <ToggleButton
          key={option.value}
          id={option.value}
          aria-label={option.label}
          className={styles.segment}
        >
          {option.icon ? <Icon path={option.icon} size={20} /> : option.label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}
