import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

/** For the event's header, which lies outside the tab navigator. */
export function useIsHandoverTabShown(): boolean {
  const {key} = useRoute();
  return useNavigationState(state =>
    state.routes.some(
      route =>
        route.key === key && getFocusedRouteNameFromRoute(route) === 'Handover',
    ),
  );
}
