import {
  StackActions,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';

import type {EventTabRoutes, StackProps} from '../routes';

/**
 * Returns a function that leaves a stack screen for a tab of `eventId`. A record
 * of an earlier visit lies above another event, which `popTo` would replace.
 */
export function useOpenEventTab(eventId: string) {
  const navigation = useNavigation<StackProps<'Section'>['navigation']>();
  return function openEventTab(tab: NavigatorScreenParams<EventTabRoutes>) {
    const {routes} = navigation.getState();
    const params = routes.filter(({name}) => name === 'Event').at(-1)?.params;
    const isOpen = params && 'eventId' in params && params.eventId === eventId;
    const createAction = isOpen ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(createAction('Event', {eventId, ...tab}));
  };
}
