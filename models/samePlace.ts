import type {CleanupEvent} from './event';
import {toNameKey} from './textKeys';

type EventNames = Pick<CleanupEvent, 'name' | 'place'>;

/**
 * Compares the places or, when both have none, the names. The repository's
 * `IS_EARLIER_VISIT` does the same in SQL for stored events.
 */
export function isSamePlace(first: EventNames, second: EventNames): boolean {
  if (first.place && second.place) {
    return toNameKey(first.place) === toNameKey(second.place);
  }
  return (
    !first.place &&
    !second.place &&
    toNameKey(first.name) === toNameKey(second.name)
  );
}
