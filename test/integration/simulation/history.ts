import fc from 'fast-check';

const DEVICE_COUNT = 3;

const NETWORK_FAULTS = [
  'lost-request',
  'lost-response',
  'duplicate',
  'error-before-server',
  'error-after-server',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** The relative frequency of each action. */
const ACTION_WEIGHTS = {
  createExpense: 14,
  editExpense: 12,
  moveExpense: 5,
  deleteExpense: 5,
  deleteAndUndo: 1,
  confirmDeletions: 3,
  createCategory: 2,
  renameCategory: 2,
  deleteCategory: 2,
  reorderCategories: 1,
  createRule: 3,
  editRule: 2,
  toggleRule: 2,
  deleteRule: 1,
  setDayCover: 2,
  setBudget: 2,
  createSettlement: 2,
  deleteSettlement: 1,
  resolveFailedCreation: 4,
  sync: 10,
  longPoll: 8,
  syncDuringLongPoll: 3,
  saveDuringSync: 2,
  syncAllDevices: 3,
  restart: 2,
  skewClock: 2,
  replayOldRequest: 4,
  toggleMembership: 3,
  transferOwnership: 1,
  advanceTime: 3,
  runGenerationJob: 1,
};

export type Action = keyof typeof ACTION_WEIGHTS;

export interface Step {
  action: Action;
  deviceIndex: number;
  /** Select a ledger, a row and a variant, each modulo the number of candidates. */
  choices: [number, number, number];
  /** Whether the device syncs after the action, as the app does when it is online. */
  isFollowedBySync: boolean;
  /** One per request of this step, in order. */
  networkFaults: (NetworkFault | null)[];
  /** The app is killed instead of making the storage write with this index. */
  fatalWriteIndex: number | null;
}

const choiceArbitrary = fc.nat(59);

function makeRare<T>(arbitrary: fc.Arbitrary<T>, nullWeight: number): fc.Arbitrary<T | null> {
  return fc.oneof({ arbitrary: fc.constant(null), weight: nullWeight }, { arbitrary, weight: 1 });
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choices: fc.tuple(choiceArbitrary, choiceArbitrary, choiceArbitrary),
  isFollowedBySync: fc.boolean(),
  networkFaults: fc.array(makeRare(fc.constantFrom(...NETWORK_FAULTS), 2), { maxLength: 4 }),
  fatalWriteIndex: makeRare(fc.nat(9), 3),
});

export const historyArbitrary = fc.array(stepArbitrary, { maxLength: 70, size: 'max' });
