import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@app/components/Badge';
import { useServices } from '@app/services/useServices';
import { getNumberFormat } from '@data/values/intlCache';

interface QuantityBadgeProps extends Omit<
  ComponentProps<typeof Badge>,
  'label'
> {
  quantity: number;
}

export function QuantityBadge({
  quantity,
  ...props
}: QuantityBadgeProps): ReactElement {
  const { locale } = useServices();
  return (
    <Badge {...props} label={`×${getNumberFormat(locale).format(quantity)}`} />
  );
}
