import { v4 as createUuid } from 'uuid';

import { importPhoto } from '@data/attachments/importFiles';
import type { SourceFile } from '@data/files/FileStore';
import type { Inventory } from '@data/inventory/Inventory';
import type { Transaction } from '@data/inventory/Transaction';
import { createEntryFields } from '@data/records/entry';
import {
  createThingFields,
  type ThingColor,
  type ThingFields,
} from '@data/records/thing';
import { saveThing } from '@data/things/saveThing';
import { addToDate, getToday } from '@data/values/calendarDate';

import householdJson from './household.json';
import type { Household, SampleThing } from './sampleTypes';

const HOUSEHOLD = householdJson as Household;

function toDate(dayOffset: number | undefined): string | null {
  return dayOffset === undefined
    ? null
    : addToDate(getToday(), dayOffset, 'day');
}

function createFields(sample: SampleThing): ThingFields {
  return createThingFields({
    ...sample,
    currency: HOUSEHOLD.currency,
    color: sample.color as ThingColor,
    purchaseDate: toDate(sample.purchaseDay),
    warrantyEndDate: toDate(sample.warrantyEndDay),
    geoPoint: sample.position
      ? { ...sample.position, capturedAt: new Date().toISOString() }
      : null,
  });
}

function stageEntriesAndTag(
  transaction: Transaction,
  sample: SampleThing,
): void {
  for (const { day, nextDueDay, ...entry } of sample.entries ?? []) {
    const fields = createEntryFields({
      ...entry,
      thingId: sample.id,
      currency: HOUSEHOLD.currency,
      date: addToDate(getToday(), day, 'day'),
      nextDue: toDate(nextDueDay),
    });
    transaction.createRecord('entries', { ...fields, id: createUuid() });
  }
  if (sample.tagUid) {
    transaction.createRecord('tagLinks', {
      id: createUuid(),
      tagUid: sample.tagUid,
      thingId: sample.id,
      linkedAt: transaction.now,
    });
  }
}

/** Adds the sample household. Without `getPicture`, its Things have no photos. */
export async function addHousehold(
  inventory: Inventory,
  getPicture?: (fileName: string) => Promise<SourceFile>,
): Promise<void> {
  const draftsByThing = await Promise.all(
    HOUSEHOLD.things.map(({ pictures = [] }) =>
      getPicture
        ? Promise.all(
            pictures.map(async name =>
              importPhoto(inventory, await getPicture(name)),
            ),
          )
        : [],
    ),
  );
  for (const [index, sample] of HOUSEHOLD.things.entries()) {
    await saveThing(inventory, {
      id: sample.id,
      fields: createFields(sample),
      attachments: { added: draftsByThing[index] ?? [], removedIds: [] },
    });
  }
  await inventory.runTransaction(transaction =>
    HOUSEHOLD.things.forEach(sample => stageEntriesAndTag(transaction, sample)),
  );
}

export function getSampleThingId(name: string): string {
  const sample = HOUSEHOLD.things.find(thing => thing.name === name);
  if (!sample) {
    throw new Error(`The sample household has no Thing named ${name}`);
  }
  return sample.id;
}
