import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { IMPORT_MESSAGES } from '@data/csv/importMessages';
import type { CsvImportFlow, ImportResult } from '@data/csv/useCsvImport';

import { TransferScreen } from './TransferScreen';

interface ImportResultStepProps {
  flow: CsvImportFlow;
  result: ImportResult;
}

export function ImportResultStep({
  flow,
  result,
}: ImportResultStepProps): ReactElement {
  const navigation = useAppNavigation();
  const { isUndone, summary } = result;
  const title = isUndone ? 'Import undone' : 'Import complete';
  useAnnouncement(title);
  return (
    <TransferScreen
      title="Import"
      task={flow}
      primaryAction={{ label: 'Done', onPress: navigation.goBack }}
      secondaryAction={
        isUndone
          ? { label: 'Back to the columns', onPress: flow.showMapping }
          : { label: 'Undo', onPress: flow.undoImport }
      }
    >
      <EmptyState
        icon={isUndone ? 'undo' : 'check'}
        title={title}
        message={isUndone ? IMPORT_MESSAGES.undone : summary}
      />
    </TransferScreen>
  );
}
