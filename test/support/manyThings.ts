import { v4 as createUuid } from 'uuid';

import type { Inventory } from '@data/inventory/Inventory';
import { createThingFields } from '@data/records/thing';

import { removeThingLimit } from './testInventory';

/** Adds "Thing 1" to "Thing <count>" in one transaction, on a plan without a limit. */
export async function addManyThings(
  inventory: Inventory,
  count: number,
  parentId: string | null = null,
) {
  await removeThingLimit(inventory);
  await inventory.runTransaction(async transaction => {
    for (let number = 1; number <= count; number++) {
      transaction.createRecord('things', {
        id: createUuid(),
        ...createThingFields({
          name: `Thing ${number}`,
          currency: 'USD',
          parentId,
        }),
      });
    }
  });
}
