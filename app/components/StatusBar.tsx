import type { ReactElement } from 'react';
import type { StatusBarProps } from 'react-native';

import { useServices } from '@app/services/useServices';

/** Sets the status bar's style while mounted. The one mounted last applies. */
export function StatusBar(props: StatusBarProps): ReactElement {
  const { views } = useServices();
  return <views.StatusBar {...props} />;
}
