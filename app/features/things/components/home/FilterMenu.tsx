import type { ReactElement } from 'react';

import { Chip } from '@app/components/Chip';
import { useServices } from '@app/services/useServices';

interface FilterMenuProps<Value> {
  label: string;
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value | null): void;
}

export function FilterMenu<Value extends string>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>): ReactElement {
  const { Menu } = useServices().views;
  const selected = options.find(option => option.value === value);
  const chipLabel = selected ? `${label}: ${selected.label}` : label;
  return (
    <Menu
      accessibilityLabel={chipLabel}
      actions={[{ value: null, label: anyLabel }, ...options].map(option => ({
        id: option.value ?? 'any',
        label: option.label,
        isSelected: option.value === value,
        onSelect: () => onChange(option.value),
      }))}
    >
      <Chip hasDropdown label={chipLabel} isSelected={selected !== undefined} />
    </Menu>
  );
}
