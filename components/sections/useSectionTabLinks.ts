import type {Section} from '../../models/section';
import {useStores} from '../../state/stores';
import {useOpenEventTab} from '../records/useOpenEventTab';

/** Leaves the section screen for a tab of its event. */
export function useSectionTabLinks({id: sectionId, eventId}: Section) {
  const {setBagFilter} = useStores().bagFilter;
  const openEventTab = useOpenEventTab(eventId);

  function openBags(params?: {isSelecting: boolean}) {
    setBagFilter(eventId, {sectionId});
    openEventTab({screen: 'Bags', params});
  }

  function openTab(screen: 'Hazards' | 'Handover') {
    openEventTab({screen});
  }

  return {openBags, openTab};
}
