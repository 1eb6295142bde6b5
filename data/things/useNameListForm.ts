import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useInventory } from '@data/hooks/useInventory';
import { createThingFields } from '@data/records/thing';

import { nameListSchema, parseNameList } from './nameList';
import { createThings } from './saveThing';

const formSchema = z.object({ names: nameListSchema });

interface NameListForm {
  form: UseFormReturn<{ names: string }, unknown, { names: string[] }>;
  nameCount: number;
  /** Creates an item of each of the first `addedCount` names, and leaves the rest in the field. */
  createItems(names: string[], addedCount: number): Promise<void>;
}

export function useNameListForm(
  parentId: string | null,
  currency: string,
): NameListForm {
  const inventory = useInventory();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { names: '' },
  });
  const text = useWatch({ control: form.control, name: 'names' });

  async function createItems(
    names: string[],
    addedCount: number,
  ): Promise<void> {
    await createThings(
      inventory,
      names
        .slice(0, addedCount)
        .map(name => createThingFields({ name, parentId, currency })),
    );
    form.setValue('names', names.slice(addedCount).join('\n'));
  }

  return { form, nameCount: parseNameList(text).length, createItems };
}
