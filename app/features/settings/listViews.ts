import type { IconName } from '@app/components/Icon';
import type { Preferences } from '@app/redux/preferencesSlice';

export const LIST_VIEWS: Record<
  Preferences['listView'],
  { label: string; description: string; icon: IconName }
> = {
  cards: {
    label: 'Cards',
    description: 'Large pictures, side by side',
    icon: 'view-grid',
  },
  compact: {
    label: 'Compact',
    description: 'More Things on one screen',
    icon: 'format-list-bulleted',
  },
};
