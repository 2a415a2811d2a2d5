import type {BagStatus} from './bag';
import type {HazardStatus} from './hazard';

export type ItemStatus = BagStatus | HazardStatus;

/** Neither handed over nor left uncollected. A waiting item blocks Close. */
export const WAITING_STATUSES = [
  'open',
  'filled',
  'recorded',
] as const satisfies ItemStatus[];

/** Items left uncollected count toward no collected total. */
export const COLLECTED_STATUSES = [
  ...WAITING_STATUSES,
  'handed_over',
] as const satisfies ItemStatus[];

/** Only the notes of such an item can change. */
export const READ_ONLY_STATUSES = [
  'handed_over',
] as const satisfies ItemStatus[];

function createPredicate(statuses: readonly ItemStatus[]) {
  return (item: {status: ItemStatus}) => statuses.includes(item.status);
}

export const isWaiting = createPredicate(WAITING_STATUSES);
export const isCollected = createPredicate(COLLECTED_STATUSES);
export const isReadOnly = createPredicate(READ_ONLY_STATUSES);
