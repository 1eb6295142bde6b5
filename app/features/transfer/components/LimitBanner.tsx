import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

export function LimitBanner({ message }: { message: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      title="Not everything fits"
      message={message}
      actions={[
        {
          label: 'See plans',
          onPress: () => navigation.navigate('Plans', { reason: 'thingLimit' }),
        },
      ]}
    />
  );
}
