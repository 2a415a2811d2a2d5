import type {InitialState} from '@react-navigation/native';
import {createStore} from 'zustand';

/** The open screens, which the navigator reopens when it mounts. */
export function createNavigationStore() {
  const store = createStore<InitialState | undefined>(() => undefined);

  /**
   * Drops the `screen` parameter of a link to a tab, which would override the
   * state of the tabs.
   */
  function cacheNavigationState(state: InitialState | undefined) {
    const routes = state?.routes.map(route => ({
      ...route,
      params: route.params && {...route.params, screen: undefined},
    }));
    store.setState(routes && {...state, routes}, true);
  }

  return {store, cacheNavigationState};
}
