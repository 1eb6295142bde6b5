import { type ReactElement, useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import { useContentsSheet } from '@data/documents/labels/useContentsSheet';
import {
  getDefaultPaper,
  PAPER_OPTIONS,
  type PaperName,
} from '@data/documents/paper';
import { useInventory } from '@data/hooks/useInventory';
import { formatCount } from '@data/values/formatCount';
import { Dialog } from '@web/components/dialog/Dialog';
import { Select } from '@web/components/form/Select';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';
import { useIsInventoryLoaded } from '@web/features/account/hooks/useIsInventoryLoaded';

import { LINK_DOMAIN } from '../linkDomain';
import { printDocument } from '../printDocument';
import { PagePreview } from './PagePreview';

export function ContentsSheetDialog({
  thingId,
}: {
  thingId: string;
}): ReactElement {
  const { locale } = useInventory();
  const [paper, setPaper] = useState(getDefaultPaper(locale));
  const isLoaded = useIsInventoryLoaded();
  const sheet = useContentsSheet(thingId, paper, LINK_DOMAIN);
  const { mutate, isPending, error } = useMutation({
    mutationFn: printDocument,
  });

  return (
    <Dialog
      title="Contents sheet"
      cancelLabel="Done"
      error={error}
      confirm={
        sheet
          ? {
              label: 'Print',
              onPress: () => mutate(sheet),
              isPending,
              isDisabled: !isLoaded,
            }
          : undefined
      }
    >
      {sheet ? (
        <FirstSyncGate>
          <Select<PaperName>
            label="Paper"
            options={PAPER_OPTIONS}
            value={paper}
            onChange={setPaper}
          />
          <PagePreview
            document={sheet}
            caption={formatCount(sheet.pages.length, 'page')}
          />
        </FirstSyncGate>
      ) : (
        <p>This Thing was deleted.</p>
      )}
    </Dialog>
  );
}
