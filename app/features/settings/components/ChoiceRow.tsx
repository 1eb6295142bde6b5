import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { ListRow, type ListRowProps } from '@app/components/list/ListRow';

export function ChoiceRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        isSelected && <Icon name="check-circle" size={24} color="accent" />
      }
    />
  );
}
