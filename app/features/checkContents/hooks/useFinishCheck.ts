import { useToast } from '@app/components/toast/useToast';
import { useAction } from '@app/hooks/useAction';
import { useDiscardConfirmation } from '@app/hooks/useDiscardConfirmation';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { formatCount } from '@data/values/formatCount';

import type { ContentsCheck } from './useContentsCheck';

const MAX_LISTED_NAMES = 8;

function formatNameLines(things: ThingSummary[]): string {
  const names = things.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const unlistedCount = things.length - names.length;
  return [
    ...names,
    ...(unlistedCount > 0 ? [`and ${unlistedCount} more`] : []),
  ].join('\n');
}

/** Returns the Done action, which first names what is missing. */
export function useFinishCheck({
  missing,
  hasProgress,
}: ContentsCheck): () => Promise<void> {
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const showToast = useToast();
  const { allowRemoval } = useDiscardConfirmation(hasProgress);

  return useAction(async () => {
    if (missing.length === 0) {
      showToast({ message: 'Nothing is missing' });
    } else {
      const choice = await dialogs.showAlert({
        title: `${formatCount(missing.length, 'Thing is', 'Things are')} missing`,
        message: formatNameLines(missing),
        actions: [{ id: 'finish', label: 'Finish' }],
        dismissLabel: 'Keep checking',
      });
      if (choice === null) {
        return;
      }
    }
    allowRemoval();
    navigation.goBack();
  }).runAction;
}
