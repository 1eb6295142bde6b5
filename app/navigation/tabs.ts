import type { IconName } from '@app/components/Icon';

import type { RouteName } from './routes';

export interface TabDefinition {
  name: string;
  title: string;
  rootRoute: RouteName;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: TabDefinition[] = [
  {
    name: 'ThingsTab',
    title: 'Things',
    rootRoute: 'Home',
    icon: 'shape-outline',
    activeIcon: 'shape',
  },
  {
    name: 'SpacesTab',
    title: 'Spaces',
    rootRoute: 'Spaces',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
  },
  {
    name: 'MaintenanceTab',
    title: 'Maintenance',
    rootRoute: 'Maintenance',
    icon: 'wrench-outline',
    activeIcon: 'wrench',
  },
  {
    name: 'SettingsTab',
    title: 'Settings',
    rootRoute: 'Settings',
    icon: 'cog-outline',
    activeIcon: 'cog',
  },
];
