import { useMemo } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Catalog } from '@data/catalog/Catalog';
import { getThings } from '@data/catalog/getThings';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { formatCount } from '@data/values/formatCount';

import { getDefaultPaper } from '../paper';
import type { PrintDocument } from '../PrintDocument';
import {
  EVERYTHING,
  listScopeOptions,
  listScopeThings,
  toScope,
} from '../scope';
import { buildLabelSheets, countLabelSheets } from './buildLabelSheets';
import {
  countSheetLabels,
  LABEL_FORMATS,
  type LabelFormatName,
} from './labelFormats';

const CONTAINERS = 'containers';

const labelFormSchema = z
  .object({
    scope: z.string(),
    formatName: z.custom<LabelFormatName>(),
    startPosition: z.custom<number>(),
  })
  .superRefine(({ formatName, startPosition }, context) => {
    const sheetSize = countSheetLabels(LABEL_FORMATS[formatName]);
    if (!z.int().min(1).max(sheetSize).safeParse(startPosition).success) {
      context.addIssue({
        code: 'custom',
        path: ['startPosition'],
        message: `Enter a number from 1 to ${sheetSize}`,
      });
    }
  });

interface LabelForm {
  form: UseFormReturn<z.infer<typeof labelFormSchema>>;
  /** Empty when the Things were chosen beforehand. */
  scopeOptions: { value: string; label: string }[];
  things: ThingSummary[];
  /** "3 labels on 1 sheet". */
  summary: string;
  /** Names the sheets to buy, and the printer setting that they need. */
  paperHint: string;
  firstSheet: PrintDocument;
  buildDocument(): PrintDocument;
}

function listLabeledThings(catalog: Catalog, scope: string): ThingSummary[] {
  return scope === CONTAINERS
    ? listScopeThings(catalog, {}).filter(({ kind }) => kind === 'container')
    : listScopeThings(catalog, toScope(scope));
}

/** The options of a label sheet. Without `thingIds`, the form also chooses the Things. */
export function useLabelForm(
  thingIds: string[] | undefined,
  linkDomain: string | null,
): LabelForm {
  const catalog = useCatalog();
  const { locale } = useInventory();
  const hasContainers = catalog
    .getAllThings('updated')
    .some(({ kind }) => kind === 'container');
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    mode: 'onChange',
    defaultValues: {
      scope: hasContainers ? CONTAINERS : EVERYTHING,
      formatName: `${getDefaultPaper(locale)}Small` as const,
      startPosition: 1,
    },
  });
  const [scope, formatName, typedPosition] = useWatch({
    control: form.control,
    name: ['scope', 'formatName', 'startPosition'],
  });

  const things = useMemo(
    () =>
      thingIds
        ? catalog.sortByName(getThings(catalog, thingIds))
        : listLabeledThings(catalog, scope),
    [catalog, thingIds, scope],
  );
  const format = LABEL_FORMATS[formatName];
  const { data } = labelFormSchema.safeParse({
    scope,
    formatName,
    startPosition: typedPosition,
  });
  const options = {
    format,
    startPosition: data?.startPosition ?? 1,
    linkDomain,
  };

  return {
    form,
    scopeOptions: thingIds
      ? []
      : [
          { value: CONTAINERS, label: 'All containers' },
          ...listScopeOptions(catalog),
        ],
    things,
    summary: `${formatCount(things.length, 'label')} on ${formatCount(countLabelSheets(things.length, options), 'sheet')}`,
    paperHint: `Fits ${format.productCode}. Print at 100%, not “fit to page”.`,
    firstSheet: buildLabelSheets(
      catalog,
      things.slice(0, countSheetLabels(format)),
      options,
    ),
    buildDocument: () => buildLabelSheets(catalog, things, options),
  };
}
