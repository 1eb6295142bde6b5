import type { ReactElement } from 'react';
import { mdiClose } from '@mdi/js';
import { useNavigate, useParams } from 'react-router';

import { getErrorMessage } from '@data/errors';
import { useCatalog } from '@data/hooks/useInventory';
import { useThing } from '@data/hooks/useThingQueries';
import { Button } from '@web/components/Button';
import { Drawer } from '@web/components/dialog/Drawer';
import { useHasOpenDialog } from '@web/components/dialog/useDialog';
import { ErrorState } from '@web/components/ErrorState';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';
import { useIsPanelDocked } from '@web/hooks/useIsPanelDocked';
import { useThingPath } from '@web/hooks/useThingPath';
import { useWindowEvent } from '@web/hooks/useWindowEvent';

import styles from './DetailPanel.module.css';
import { MissingThingState } from './MissingThingState';
import { ThingDetail } from './ThingDetail';

const LABEL = 'Thing details';

function PanelContent({
  thingId,
  onClose,
}: {
  thingId: string;
  onClose(): void;
}): ReactElement | null {
  const { data: lookup, error, refetch } = useThing(thingId);
  const summary = useCatalog().getThing(thingId);
  if (error) {
    return (
      <ErrorState
        title="This Thing didn’t load"
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  if (lookup && lookup.status !== 'found') {
    return (
      <FirstSyncGate>
        <MissingThingState lookup={lookup} />
      </FirstSyncGate>
    );
  }
  return lookup && summary ? (
    <ThingDetail thing={lookup.thing} summary={summary} onDeleted={onClose} />
  ) : null;
}

/** Shows the Thing that the URL names, beside the page or above it. */
export function DetailPanel(): ReactElement | null {
  const thingId = useParams().thingId?.toLowerCase();
  const navigate = useNavigate();
  const getThingPath = useThingPath();
  const isDocked = useIsPanelDocked();
  const hasOpenDialog = useHasOpenDialog();

  function closePanel(): void {
    // The focus returns to the Thing's row, rather than to the top of the page.
    document.querySelector<HTMLElement>(`main a[aria-current=true]`)?.focus();
    void navigate(getThingPath(null));
  }

  // A dialog, a menu or a search field with text consumes the key before it reaches the window.
  useWindowEvent('keydown', ({ key }) => {
    if (key === 'Escape' && thingId && isDocked && !hasOpenDialog) {
      closePanel();
    }
  });

  if (!thingId) {
    return null;
  }

  const content = (
    <div key={thingId} className={styles.content}>
      <Button
        icon={mdiClose}
        aria-label="Close details"
        className={styles.close}
        onPress={closePanel}
      />
      <PanelContent thingId={thingId} onClose={closePanel} />
    </div>
  );
  return isDocked ? (
    <section aria-label={LABEL} className={styles.panel}>
      {content}
    </section>
  ) : (
    <Drawer label={LABEL} edge="right" onClose={closePanel}>
      {content}
    </Drawer>
  );
}
