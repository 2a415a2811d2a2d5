import {useNavigation} from '@react-navigation/native';

import type {Section} from '../../models/section';
import {useStores} from '../../state/stores';
import type {StackProps} from '../routes';

/** Leaves the section screen for a tab of its event. */
export function useSectionTabLinks({id: sectionId, eventId}: Section) {
  const {setBagFilter} = useStores().bagFilter;
  const navigation = useNavigation<StackProps<'Section'>['navigation']>();

  function openBags(params?: {isSelecting: boolean}) {
    setBagFilter(eventId, {sectionId});
    navigation.popTo('Event', {eventId, screen: 'Bags', params});
  }

  function openTab(screen: 'Hazards' | 'Handover') {
    navigation.popTo('Event', {eventId, screen});
  }

  return {openBags, openTab};
}
