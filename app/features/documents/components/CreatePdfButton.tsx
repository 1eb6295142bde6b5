import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import type { Action } from '@app/hooks/useAction';

export function CreatePdfButton({
  action,
}: {
  action: Action<[]>;
}): ReactElement {
  return (
    <Button
      label="Create PDF"
      icon="file-document-outline"
      isLoading={action.isRunning}
      onPress={action.runAction}
    />
  );
}
