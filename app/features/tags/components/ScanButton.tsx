import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';

export function ScanButton(): ReactElement {
  const navigation = useAppNavigation();
  const { isAndroid, isLargeText } = useTheme();
  const props = {
    label: 'Scan',
    icon: 'contactless-payment',
    onPress: () => navigation.navigate('Scan'),
  } as const;
  return isLargeText ? (
    <IconButton
      {...props}
      color="accent"
      background={isAndroid ? 'accentSoft' : 'surface'}
    />
  ) : (
    <Button {...props} size="pill" variant={isAndroid ? 'tonal' : 'surface'} />
  );
}
