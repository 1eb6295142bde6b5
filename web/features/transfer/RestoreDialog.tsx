import type { ReactElement } from 'react';
import {
  mdiCheck,
  mdiCheckCircleOutline,
  mdiDeleteRestore,
  mdiFolderZipOutline,
  mdiPlus,
  mdiShieldCheckOutline,
  mdiUpdate,
} from '@mdi/js';

import { BACKUP_MESSAGES } from '@data/backup/backupMessages';
import {
  describeBackup,
  OUTCOME_APPEARANCES,
  summarizeRestore,
} from '@data/backup/describeBackup';
import {
  hasChanges,
  type RestoreOutcome,
  type RestorePlan,
} from '@data/backup/planRestore';
import { useRestore } from '@data/backup/useRestore';
import { useInventory } from '@data/hooks/useInventory';
import { Banner } from '@web/components/Banner';
import textStyles from '@web/theme/text.module.css';

import { ColorTile } from './ColorTile';
import { FileDropZone } from './FileDropZone';
import { LimitBanner } from './LimitBanner';
import { MissingFiles } from './MissingFiles';
import { RowGroup } from './RowGroup';
import { TransferDialog } from './TransferDialog';
import { useArchiver } from './useArchiver';

const TITLE = 'Restore a backup';

const OUTCOME_ICONS: Record<RestoreOutcome, string> = {
  new: mdiPlus,
  updated: mdiUpdate,
  undeleted: mdiDeleteRestore,
  newerHere: mdiShieldCheckOutline,
  unchanged: mdiCheck,
};

function RestoreSummary({
  plan,
  footer,
}: {
  plan: RestorePlan;
  footer?: string;
}): ReactElement {
  return (
    <>
      <RowGroup
        footer={footer}
        items={summarizeRestore(plan)}
        getRowProps={({ outcome, counts, thingNames }) => ({
          icon: (
            <ColorTile
              icon={OUTCOME_ICONS[outcome]}
              color={OUTCOME_APPEARANCES[outcome].color}
            />
          ),
          title: OUTCOME_APPEARANCES[outcome].title,
          description: (
            <>
              <div>{counts}</div>
              {thingNames}
            </>
          ),
        })}
      />
      <MissingFiles files={plan.missingFiles} />
    </>
  );
}

export function RestoreDialog(): ReactElement {
  const { locale } = useInventory();
  const flow = useRestore(useArchiver());
  const { preview, limitMessage } = flow;

  if (!preview) {
    return (
      <TransferDialog title={TITLE} task={flow}>
        <p>{BACKUP_MESSAGES.restoreIntroduction}</p>
        <FileDropZone
          label="Choose a backup"
          icon={mdiFolderZipOutline}
          extensions={['.zip']}
          onChoose={flow.openFile}
        />
        <p className={textStyles.caption}>{BACKUP_MESSAGES.merge}</p>
      </TransferDialog>
    );
  }

  const { backup, plan, isRestored } = preview;
  const canRestore = !isRestored && hasChanges(plan);
  return (
    <TransferDialog
      title={TITLE}
      task={flow}
      cancelLabel={canRestore ? 'Cancel' : 'Done'}
      confirm={
        canRestore
          ? {
              label: 'Restore',
              onPress: flow.startRestore,
              isDisabled: limitMessage !== null,
            }
          : undefined
      }
    >
      <p className={textStyles.secondary}>
        {backup.source.fileName} · {describeBackup(backup, locale)}
      </p>
      {limitMessage && <LimitBanner message={limitMessage} />}
      {!canRestore && (
        <Banner
          tone="accent"
          icon={mdiCheckCircleOutline}
          title={isRestored ? 'Backup restored' : 'Nothing to restore'}
        >
          {isRestored
            ? 'Keep this tab open until it shows Synced.'
            : BACKUP_MESSAGES.unchanged}
        </Banner>
      )}
      <RestoreSummary
        plan={plan}
        footer={canRestore ? BACKUP_MESSAGES.merge : undefined}
      />
    </TransferDialog>
  );
}
