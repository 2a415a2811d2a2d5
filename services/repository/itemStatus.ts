import {
  COLLECTED_STATUSES,
  READ_ONLY_STATUSES,
  WAITING_STATUSES,
  type ItemStatus,
} from '../../models/itemStatus';

function createConditionBuilder(statuses: readonly ItemStatus[]) {
  const list = statuses.map(status => `'${status}'`).join(', ');
  return (table: string) => `${table}.status IN (${list})`;
}

/** The SQL forms of the predicates in `models/itemStatus`, for a row of `table`. */
export const buildIsWaiting = createConditionBuilder(WAITING_STATUSES);
export const buildIsCollected = createConditionBuilder(COLLECTED_STATUSES);
export const buildIsReadOnly = createConditionBuilder(READ_ONLY_STATUSES);
