import type {Bag} from '../../models/bag';
import {isEventEditable, type EventStatus} from '../../models/event';
import type {HazardItem} from '../../models/hazard';
import {isReadOnly} from '../../models/itemStatus';

export function isItemEditable(
  item: Bag | HazardItem,
  eventStatus: EventStatus,
): boolean {
  return isEventEditable(eventStatus) && !isReadOnly(item);
}
