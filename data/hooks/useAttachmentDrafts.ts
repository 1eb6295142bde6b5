import { useEffect, useRef, useState } from 'react';

import type { AttachmentEdit } from '@data/attachments/attachmentRepository';
import { diffAttachments } from '@data/attachments/attachmentRepository';
import { discardUnsavedDrafts } from '@data/attachments/discardUnsavedDrafts';
import { getErrorMessage } from '@data/errors';
import type { Inventory } from '@data/inventory/Inventory';
import type { AttachmentDraft } from '@data/records/attachment';

import { useInventory } from './useInventory';

type Importer<Source> = (
  inventory: Inventory,
  source: Source,
) => Promise<AttachmentDraft>;

export interface AttachmentDrafts {
  drafts: AttachmentDraft[];
  /** The number of sources that are still being imported. */
  pendingCount: number;
  hasChanges: boolean;
  /** The failures of the latest import, one a line. */
  errorMessage: string | null;
  /** Imports each source that it can. Never rejects. */
  importSources<Source>(
    sources: Source[],
    importSource: Importer<Source>,
  ): Promise<void>;
  removeDraft(id: string): void;
  /** Empties the list, once its drafts are saved. */
  clearDrafts(): void;
  /** Includes the imports that finished since the last render. */
  getEdit(): AttachmentEdit;
}

/** Holds an editor's attachments. On unmount, it deletes the imported files that were not saved. */
export function useAttachmentDrafts(
  storedAttachments: AttachmentDraft[],
  restoredDrafts = storedAttachments,
): AttachmentDrafts {
  const inventory = useInventory();
  const [initialDrafts] = useState(storedAttachments);
  const [drafts, setDrafts] = useState(restoredDrafts);
  const [pendingCount, setPendingCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const latestDrafts = useRef(drafts);
  const [importedDrafts] = useState(
    () => diffAttachments(initialDrafts, drafts).added,
  );
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      void discardUnsavedDrafts(inventory, importedDrafts);
    };
  }, [inventory, importedDrafts]);

  function updateDrafts(nextDrafts: AttachmentDraft[]): void {
    latestDrafts.current = nextDrafts;
    setDrafts(nextDrafts);
  }

  async function importSources<Source>(
    sources: Source[],
    importSource: Importer<Source>,
  ): Promise<void> {
    const errorMessages = new Set<string>();
    setErrorMessage(null);
    setPendingCount(count => count + sources.length);
    // One at a time: each decoded photo takes tens of megabytes.
    for (const source of sources) {
      try {
        const draft = await importSource(inventory, source);
        importedDrafts.push(draft);
        updateDrafts([...latestDrafts.current, draft]);
      } catch (error) {
        errorMessages.add(getErrorMessage(error));
        setErrorMessage([...errorMessages].join('\n'));
      }
      setPendingCount(count => count - 1);
    }
    if (!isMounted.current) {
      await discardUnsavedDrafts(inventory, importedDrafts);
    }
  }

  const { added, removedIds } = diffAttachments(initialDrafts, drafts);
  return {
    drafts,
    pendingCount,
    hasChanges: added.length + removedIds.length + pendingCount > 0,
    errorMessage,
    importSources,
    removeDraft: id =>
      updateDrafts(latestDrafts.current.filter(draft => draft.id !== id)),
    clearDrafts: () => updateDrafts([]),
    getEdit: () => diffAttachments(initialDrafts, latestDrafts.current),
  };
}
