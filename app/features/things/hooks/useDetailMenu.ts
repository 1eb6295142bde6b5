import compact from 'lodash/compact';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import type { MenuAction } from '@app/services/NativeViews';
import type { ThingSummary } from '@data/catalog/ThingSummary';

interface DetailMenuOptions {
  hasChildren: boolean;
  onStartSelection(): void;
  onDelete(): void;
}

export function useDetailMenu(
  { id, kind }: ThingSummary,
  { hasChildren, onStartSelection, onDelete }: DetailMenuOptions,
): MenuAction[] {
  const { navigate } = useAppNavigation();
  return compact([
    {
      id: 'move',
      label: 'Move',
      onSelect: () => navigate('MoveThings', { thingIds: [id] }),
    },
    {
      id: 'duplicate',
      label: 'Duplicate',
      onSelect: () => navigate('ThingEditor', { duplicateOfId: id }),
    },
    hasChildren && {
      id: 'select',
      label: 'Select Things',
      onSelect: onStartSelection,
    },
    hasChildren && {
      id: 'checkContents',
      label: 'Check contents',
      onSelect: () => navigate('CheckContents', { thingId: id }),
    },
    {
      id: 'labels',
      label: 'Print label',
      onSelect: () => navigate('Labels', { thingIds: [id] }),
    },
    hasChildren && {
      id: 'contentsSheet',
      label: 'Print contents sheet',
      onSelect: () => navigate('ContentsSheet', { thingId: id }),
    },
    {
      id: 'report',
      label: 'Insurance report',
      onSelect: () =>
        navigate(
          'InsuranceReport',
          kind === 'space' ? { spaceId: id } : { thingIds: [id] },
        ),
    },
    { id: 'delete', label: 'Delete', isDestructive: true, onSelect: onDelete },
  ]);
}
