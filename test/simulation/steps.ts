import fc from 'fast-check';

const DAY_MS = 24 * 60 * 60_000;

export const DEVICE_COUNT = 3;

/** The relative frequency of each kind of edit. */
const EDIT_WEIGHTS = {
  createThing: 4,
  editThing: 8,
  changeKind: 1,
  moveThing: 4,
  deleteThing: 4,
  restoreThing: 2,
  purgeThing: 3,
  addEntry: 3,
  editEntry: 3,
  deleteEntry: 2,
  addFile: 3,
  deleteFile: 1,
  linkTag: 2,
  unlinkTag: 1,
  restoreConflict: 1,
  dismissConflict: 1,
  discardOffer: 1,
};

export type EditKind = keyof typeof EDIT_WEIGHTS;

/** The numbers select among whatever records the device has at that moment. */
export interface Edit {
  kind: EditKind;
  targetIndex: number;
  variantIndex: number;
}

const FAULT_KINDS = [
  'dropRequest',
  'dropResponse',
  'duplicateRequest',
  'delayRequest',
  'stopClient',
  'fillDisk',
  'editMeanwhile',
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** Which request of the sync it hits. */
  requestIndex: number;
  edit: Edit;
}

export type Step =
  | { type: 'edit'; deviceIndex: number; edit: Edit }
  | { type: 'sync'; deviceIndex: number; fault: Fault | null }
  | { type: 'setClock'; deviceIndex: number; offsetMs: number }
  | { type: 'signOut'; deviceIndex: number; localData: 'keep' | 'wipe' }
  | {
      type: 'visitOtherAccount';
      deviceIndex: number;
      choice: 'cancel' | 'wipe';
    }
  | { type: 'setPlan'; plan: 'free' | 'plus' }
  | {
      type:
        | 'syncConcurrently'
        | 'deliverDelayedRequests'
        | 'passFortyDays'
        | 'backUpServer'
        | 'restoreServer';
    };

export interface Scenario {
  /** Whether the account starts just below the Free plan's Thing limit. */
  isNearLimit: boolean;
  steps: Step[];
}

const deviceIndex = fc.nat(DEVICE_COUNT - 1);

const edit: fc.Arbitrary<Edit> = fc.record({
  kind: fc.oneof(
    ...Object.entries(EDIT_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind as EditKind),
      weight,
    })),
  ),
  targetIndex: fc.nat(59),
  variantIndex: fc.nat(59),
});

const fault: fc.Arbitrary<Fault> = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  requestIndex: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
  edit,
});

function weighStep<Type extends Step['type']>(
  type: Type,
  weight: number,
  fields: Record<string, fc.Arbitrary<unknown>> = {},
) {
  const arbitrary = fc.record({ type: fc.constant(type), ...fields });
  return { weight, arbitrary: arbitrary as fc.Arbitrary<Step> };
}

const step = fc.oneof(
  weighStep('edit', 60, { deviceIndex, edit }),
  weighStep('sync', 24, { deviceIndex, fault: fc.option(fault, { freq: 3 }) }),
  weighStep('setClock', 4, {
    deviceIndex,
    offsetMs: fc.constantFrom(0, DAY_MS, -DAY_MS),
  }),
  weighStep('signOut', 2, {
    deviceIndex,
    localData: fc.constantFrom('keep', 'keep', 'wipe'),
  }),
  weighStep('visitOtherAccount', 1, {
    deviceIndex,
    choice: fc.constantFrom('cancel', 'wipe'),
  }),
  weighStep('setPlan', 2, { plan: fc.constantFrom('free', 'plus') }),
  weighStep('syncConcurrently', 2),
  weighStep('deliverDelayedRequests', 2),
  weighStep('passFortyDays', 2),
  weighStep('backUpServer', 2),
  weighStep('restoreServer', 2),
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  isNearLimit: fc.boolean(),
  // Concatenated lists keep the length near 60 and still shrink to nothing.
  steps: fc
    .tuple(
      ...Array.from({ length: 6 }, () =>
        fc.array(step, { maxLength: 20, size: 'max' }),
      ),
    )
    .map(lists => lists.flat()),
});
