import { useEffect, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { EntryFields } from '@data/records/entry';

import {
  createEntryFormSchema,
  type EntryFormValues,
  toEntryFormValues,
} from './entryForm';
import { computeNextDue } from './repeatEntry';

export type EntryForm = UseFormReturn<EntryFormValues, unknown, EntryFields>;

/** An entry's form. A change of `date` or `repeatInterval` fills in `nextDue`. */
export function useEntryForm(
  fields: EntryFields,
  locale: string,
  restoredValues?: Partial<EntryFormValues>,
): EntryForm {
  const [schema] = useState(() => createEntryFormSchema(locale));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...toEntryFormValues(fields, locale), ...restoredValues },
  });

  useEffect(() => {
    let lastNextDue = computeNextDue(
      ...form.getValues(['date', 'repeatInterval']),
    );
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const nextDue = computeNextDue(values.date, values.repeatInterval);
        const hasChanged = nextDue !== lastNextDue;
        lastNextDue = nextDue;
        if (hasChanged && nextDue !== null) {
          form.setValue('nextDue', nextDue, {
            shouldDirty: true,
            shouldValidate: true,
          });
        }
      },
    });
  }, [form]);

  return form;
}
