import type {CleanupEvent} from './event';
import {toNameKey} from './textKeys';

type EventNames = Pick<CleanupEvent, 'name' | 'place'>;

/**
 * Compares the places or, if `visit` has none, the names, for a `visit` that is
 * not stored yet. The repository's `IS_EARLIER_VISIT` links stored events.
 */
export function matchesEarlierVisit(
  visit: EventNames,
  earlier: EventNames,
): boolean {
  return visit.place
    ? toNameKey(visit.place) === toNameKey(earlier.place ?? '')
    : toNameKey(visit.name) === toNameKey(earlier.name);
}
