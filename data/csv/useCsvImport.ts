import { useMemo, useState } from 'react';

import type { SourceFile } from '@data/files/FileStore';
import { useAvailableThingCount } from '@data/hooks/useAvailableThingCount';
import { useInventory } from '@data/hooks/useInventory';
import { type Task, useTask } from '@data/hooks/useTask';
import type { RecordChange } from '@data/inventory/Transaction';
import { undoChanges } from '@data/inventory/undoChanges';

import { applyImport } from './applyImport';
import {
  buildImportPreview,
  describeImportedDrafts,
  type ImportPreview,
} from './describeImport';
import type { CsvTable } from './parseTable';
import { type ImportPlan, planImport } from './planImport';
import { readCsvFile } from './readCsvFile';
import { type ColumnMappingState, useColumnMapping } from './useColumnMapping';

type TaskState = Pick<Task, 'progress' | 'errorMessage'>;

interface CsvFileState extends TaskState {
  table: CsvTable | null;
  /** Takes ownership of `source`, a temporary file. */
  openFile(source: SourceFile): Promise<void>;
  closeFile(): void;
}

/** The first step of an import: reading the chosen file. */
export function useCsvFile(): CsvFileState {
  const { files } = useInventory();
  const { runTask, progress, errorMessage } = useTask();
  const [table, setTable] = useState<CsvTable | null>(null);

  function openFile(source: SourceFile): Promise<void> {
    return runTask('Reading your file', async () => {
      setTable(
        await readCsvFile(files, source).finally(() =>
          files.removeTemporaryFile(source.uri),
        ),
      );
    });
  }

  return {
    table,
    progress,
    errorMessage,
    openFile,
    closeFile: () => setTable(null),
  };
}

export interface ImportResult {
  summary: string;
  changes: RecordChange[];
  isUndone: boolean;
}

/** The step is the result if there is one, else the preview, else the mapping. */
export interface CsvImportFlow extends TaskState {
  mapping: ColumnMappingState;
  preview: ImportPreview | null;
  result: ImportResult | null;
  showPreview(): Promise<void>;
  showMapping(): void;
  confirmImport(): Promise<void>;
  undoImport(): Promise<void>;
}

/** The steps of an import after its file is read. */
export function useCsvImport(
  table: CsvTable,
  defaultCurrency: string,
): CsvImportFlow {
  const inventory = useInventory();
  const availableCount = useAvailableThingCount();
  const mapping = useColumnMapping(table, defaultCurrency);
  const { runTask, progress, errorMessage } = useTask();
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const preview = useMemo(
    () =>
      plan &&
      buildImportPreview(
        plan,
        inventory.catalog,
        availableCount,
        inventory.locale,
      ),
    [plan, inventory, availableCount],
  );

  function showPreview(): Promise<void> {
    const label = 'Checking each row';
    return runTask(label, async ({ reportProgress }) => {
      setPlan(
        await planImport(inventory, mapping, fraction =>
          reportProgress(label, fraction),
        ),
      );
    });
  }

  function confirmImport(): Promise<void> {
    const label = 'Importing your Things';
    const drafts = preview?.fittingDrafts ?? [];
    return runTask(label, async ({ reportProgress }) => {
      const changes = await applyImport(inventory, drafts, fraction =>
        reportProgress(label, fraction),
      );
      setResult({
        summary: describeImportedDrafts(drafts),
        changes,
        isUndone: false,
      });
      setPlan(null);
    });
  }

  function undoImport(): Promise<void> {
    return runTask('Undoing the import', async () => {
      if (result) {
        await undoChanges(inventory, result.changes);
        setResult({ ...result, isUndone: true });
      }
    });
  }

  function showMapping(): void {
    setPlan(null);
    setResult(null);
  }

  return {
    mapping,
    preview,
    result,
    progress,
    errorMessage,
    showPreview,
    showMapping,
    confirmImport,
    undoImport,
  };
}
