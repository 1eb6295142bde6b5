import type { ReactElement } from 'react';

import { ErrorState } from '@web/components/ErrorState';
import { StandalonePage } from '@web/components/page/StandalonePage';

export function CrashPage(): ReactElement {
  return (
    <main>
      <StandalonePage>
        <ErrorState
          title="Something went wrong"
          message="Holdall couldn’t show this page. Everything that synced is safe."
          onRetry={() => window.location.reload()}
        />
      </StandalonePage>
    </main>
  );
}
