import {createStore} from 'zustand';

import {EMPTY_BAG_FILTER, type Bag, type BagFilter} from '../../models/bag';
import {isWaiting} from '../../models/itemStatus';
import {toSearchKey} from '../../models/textKeys';

interface BagFilterState {
  /** The event that `filter` applies to. */
  currentEventId: string | null;
  filter: BagFilter;
}

/** An unknown `label` or `status` matches no criterion. */
type SavedBag = Pick<Bag, 'eventId' | 'sectionId' | 'wasteType'> &
  Partial<Pick<Bag, 'label' | 'status'>>;

function getMatchingCriteria(
  {search, sectionId, wasteType, status}: BagFilter,
  bag: SavedBag,
): BagFilter {
  const hasStatus =
    status === 'waiting'
      ? bag.status !== undefined && isWaiting({status: bag.status})
      : status === bag.status;
  const hasText = toSearchKey(bag.label ?? '').includes(toSearchKey(search));
  return {
    search: hasText ? search : '',
    sectionId: sectionId === bag.sectionId ? sectionId : null,
    wasteType: wasteType === bag.wasteType ? wasteType : null,
    status: hasStatus ? status : null,
  };
}

export function createBagFilterStore() {
  const store = createStore<BagFilterState>(() => ({
    currentEventId: null,
    filter: EMPTY_BAG_FILTER,
  }));

  /** Replaces the filter. Omitted fields match every bag. */
  function setBagFilter(eventId: string, filter: Partial<BagFilter>) {
    store.setState({
      currentEventId: eventId,
      filter: {...EMPTY_BAG_FILTER, ...filter},
    });
  }

  /** Drops each criterion of the filter that could hide a bag just saved. */
  function revealBag(bag: SavedBag) {
    const {currentEventId, filter} = store.getState();
    if (currentEventId === bag.eventId) {
      setBagFilter(bag.eventId, getMatchingCriteria(filter, bag));
    }
  }

  return {store, setBagFilter, revealBag};
}
