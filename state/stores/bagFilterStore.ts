import {createStore} from 'zustand';

import {EMPTY_BAG_FILTER, type BagFilter} from '../../models/bag';

interface BagFilterState {
  /** The event that `filter` applies to. */
  currentEventId: string | null;
  filter: BagFilter;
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

  return {store, setBagFilter};
}
