import type { IconName } from '@app/components/Icon';
import type { Preferences } from '@app/redux/preferencesSlice';

export const LIST_VIEWS: Record<
  Preferences['listView'],
  { label: string; description: string; icon: IconName }
> = {
  cards: {
    label: 'Cards',
    description: 'Large pictures',
    icon: 'view-grid',
  },
  compact: {
    label: 'Compact',
    description: 'More at a glance',
    icon: 'format-list-bulleted',
  },
};
