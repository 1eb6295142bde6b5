import type { ReactElement } from 'react';

import { Screen } from '@app/components/screen/Screen';
import { Text } from '@app/components/Text';
import type { ScreenProps } from '@app/navigation/routes';

import licenses from '../licenses.generated.json';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { packageName } = route.params;
  return (
    <Screen>
      <Text role="heading" variant="section">
        {packageName}
      </Text>
      <Text selectable variant="subtitle">
        {licenses.find(({ name }) => name === packageName)?.text}
      </Text>
    </Screen>
  );
}
