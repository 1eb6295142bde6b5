import type { ReactElement } from 'react';
import {
  mdiAccountRemoveOutline,
  mdiHarddisk,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useNavigate } from 'react-router';

import { useDeletedThings } from '@data/hooks/useThingQueries';
import { LIMITS } from '@data/records/limits';
import { formatCount } from '@data/values/formatCount';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Page } from '@web/components/page/Page';
import { Section, SectionRow } from '@web/components/Section';
import { AccountSection } from '@web/features/account/components/AccountSection';
import { DeleteAccountDialog } from '@web/features/account/components/DeleteAccountDialog';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';
import { DocumentsSection } from '@web/features/documents/components/DocumentsSection';
import { TransferSettings } from '@web/features/transfer/TransferSettings';

import { AboutSection } from '../components/AboutSection';

export function SettingsPage(): ReactElement {
  const navigate = useNavigate();
  const openDialog = useOpenDialog();
  const { data: deletedThings = [] } = useDeletedThings();

  return (
    <Page title="Settings">
      <AccountSection />
      <FirstSyncGate>
        <TransferSettings />
        <DocumentsSection />
      </FirstSyncGate>
      <Section title="Storage">
        <SectionRow
          icon={mdiTrashCanOutline}
          title="Recently deleted"
          description={`${formatCount(deletedThings.length, 'Thing')}, kept for ${LIMITS.retentionDays} days`}
        >
          <Button
            aria-label="Open Recently deleted"
            onPress={() => navigate('/settings/deleted')}
          >
            Open
          </Button>
        </SectionRow>
        <SectionRow
          icon={mdiHarddisk}
          title="Free up space"
          description="See which photos and files take the most."
        >
          <Button
            aria-label="Open Free up space"
            onPress={() => navigate('/settings/storage')}
          >
            Open
          </Button>
        </SectionRow>
      </Section>
      <AboutSection />
      <Section title="Leave Holdall">
        <SectionRow
          icon={mdiAccountRemoveOutline}
          title="Delete account"
          description="Removes everything in the cloud."
        >
          <Button
            variant="danger"
            onPress={() => openDialog(<DeleteAccountDialog />)}
          >
            Delete account
          </Button>
        </SectionRow>
      </Section>
    </Page>
  );
}
