import {
  NavigationContainerRefContext,
  useRoute,
  type NavigationState,
} from '@react-navigation/native';
import {useContext} from 'react';

import {useStores} from '../stores';

/** Drops the screens above `routeKey`, and selects it if it is a tab. */
function focusRoute(state: NavigationState, routeKey: string): NavigationState {
  const routes = [];
  for (const route of state.routes) {
    const tabs = route.state as NavigationState | undefined;
    const index = tabs?.routes.findIndex(tab => tab.key === routeKey) ?? -1;
    routes.push(
      tabs && index >= 0 ? {...route, state: {...tabs, index}} : route,
    );
    if (route.key === routeKey || index >= 0) {
      break;
    }
  }
  return {...state, routes, index: routes.length - 1};
}

/** Leads back to the calling screen or tab, now or after a restart. */
export function useScreenState() {
  const container = useContext(NavigationContainerRefContext);
  const {store} = useStores().navigation;
  const routeKey = useRoute().key;

  // The container has no state while the app unmounts, so this reads the cache.
  function getState() {
    const {initialState} = store.getState();
    return focusRoute(initialState as NavigationState, routeKey);
  }

  return {getState, showScreen: () => container?.resetRoot(getState())};
}
