import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="check-circle" size={24} color="accent" />
  ) : (
    <Icon name="circle-outline" size={24} color="outline" />
  );
}
