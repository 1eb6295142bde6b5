import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DownloadContext } from '@data/hooks/useAttachmentUri';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { createTextSchema } from '@data/records/fieldSchemas';
import { LIMITS } from '@data/records/limits';
import { getToday } from '@data/values/calendarDate';

import { getDefaultPaper, type PaperName } from '../paper';
import {
  type DocumentScope,
  EVERYTHING,
  listScopeOptions,
  toScope,
} from '../scope';
import { buildReport, type BuiltReport } from './buildReport';
import { readReport, type Report } from './readReport';
import { useReport } from './useReport';

const reportFormSchema = z.object({
  scope: z.string(),
  ownerName: createTextSchema(LIMITS.nameLength),
  reference: createTextSchema(LIMITS.nameLength),
  paper: z.custom<PaperName>(),
});

interface ReportForm {
  form: UseFormReturn<z.infer<typeof reportFormSchema>>;
  /** Empty when the Things were chosen beforehand. */
  scopeOptions: { value: string; label: string }[];
  scope: DocumentScope;
  report: UseQueryResult<Report>;
  /** The share of the photos that are loaded, or null while no report is being built. */
  progress: number | null;
  /** Resolves with null when the form is invalid, or when its screen closes meanwhile. */
  buildDocument(): Promise<BuiltReport | null>;
}

export function useReportForm({
  spaceId,
  thingIds,
}: DocumentScope): ReportForm {
  const inventory = useInventory();
  const catalog = useCatalog();
  const download = useContext(DownloadContext);
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {
      scope: spaceId ?? EVERYTHING,
      ownerName: '',
      reference: '',
      paper: getDefaultPaper(inventory.locale),
    },
  });
  const scopeValue = useWatch({ control: form.control, name: 'scope' });
  const scope = thingIds ? { thingIds } : toScope(scopeValue);
  const scopeOptions = useMemo(
    () => (thingIds ? [] : listScopeOptions(catalog)),
    [catalog, thingIds],
  );

  async function buildDocument(): Promise<BuiltReport | null> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    if (!(await form.trigger(undefined, { shouldFocus: true }))) {
      return null;
    }
    setProgress(0);
    try {
      const builtReport = await buildReport(
        inventory,
        await readReport(inventory, scope),
        {
          ...reportFormSchema.parse(form.getValues()),
          today: getToday(),
          locale: inventory.locale,
          download,
          signal,
          onProgress: setProgress,
        },
      );
      return signal.aborted ? null : builtReport;
    } finally {
      setProgress(null);
    }
  }

  return {
    form,
    scopeOptions,
    scope,
    report: useReport(scope),
    progress,
    buildDocument,
  };
}
