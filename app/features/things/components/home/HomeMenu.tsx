import type { ReactElement } from 'react';

import { IconCircle } from '@app/components/IconButton';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';

export function HomeMenu({
  onStartSelection,
}: {
  onStartSelection(): void;
}): ReactElement {
  const { Menu } = useServices().views;
  const { isAndroid } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Menu
      accessibilityLabel="More actions"
      actions={[
        { id: 'select', label: 'Select Things', onSelect: onStartSelection },
        {
          id: 'rapidAdd',
          label: 'Rapid add',
          onSelect: () => navigation.navigate('RapidAdd', { parentId: null }),
        },
        {
          id: 'report',
          label: 'Insurance report',
          onSelect: () => navigation.navigate('InsuranceReport'),
        },
      ]}
    >
      <IconCircle
        icon={isAndroid ? 'dots-vertical' : 'dots-horizontal'}
        color="textSecondary"
      />
    </Menu>
  );
}
