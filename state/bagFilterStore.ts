import {create} from 'zustand';

import {EMPTY_BAG_FILTER, type BagFilter} from '../models/bag';

interface BagFilterState {
  /** The event that `filter` applies to. */
  currentEventId: string | null;
  filter: BagFilter;
}

export const useBagFilterStore = create<BagFilterState>(() => ({
  currentEventId: null,
  filter: EMPTY_BAG_FILTER,
}));

export function useBagFilter(eventId: string): BagFilter {
  return useBagFilterStore(state =>
    state.currentEventId === eventId ? state.filter : EMPTY_BAG_FILTER,
  );
}

/** Replaces the filter. Omitted fields match every bag. */
export function setBagFilter(eventId: string, filter: Partial<BagFilter>) {
  useBagFilterStore.setState({
    currentEventId: eventId,
    filter: {...EMPTY_BAG_FILTER, ...filter},
  });
}
