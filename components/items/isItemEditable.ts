import type {Bag} from '../../models/bag';
import {isEventEditable, type EventStatus} from '../../models/event';
import type {HazardItem} from '../../models/hazard';

export function isItemEditable(
  item: Bag | HazardItem,
  eventStatus: EventStatus,
): boolean {
  return isEventEditable(eventStatus) && item.status !== 'handed_over';
}
