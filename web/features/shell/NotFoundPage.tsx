import type { ReactElement } from 'react';
import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useNavigate } from 'react-router';

import { Button } from '@web/components/Button';
import { EmptyState } from '@web/components/EmptyState';
import { Page } from '@web/components/page/Page';

export function NotFoundPage(): ReactElement {
  const navigate = useNavigate();
  return (
    <Page title="Page not found" layout="full">
      <EmptyState
        icon={mdiMapMarkerQuestionOutline}
        title="There’s nothing at this address"
        message="Check the link, or go back to your Things."
      >
        <Button variant="primary" onPress={() => navigate('/')}>
          Go to Things
        </Button>
      </EmptyState>
    </Page>
  );
}
