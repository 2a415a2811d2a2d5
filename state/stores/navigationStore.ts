import type {InitialState} from '@react-navigation/native';
import {createStore} from 'zustand';

/** The screens that the navigator opens with when it mounts. */
export function createNavigationStore() {
  const store = createStore<{initialState?: InitialState}>(() => ({}));

  /**
   * Drops the `screen` parameter of a link to a tab, which would override the
   * state of the tabs.
   */
  function cacheNavigationState(state: InitialState | undefined) {
    store.setState({
      initialState: state && {
        ...state,
        routes: state.routes.map(route => ({
          ...route,
          params: route.params && {...route.params, screen: undefined},
        })),
      },
    });
  }

  return {store, cacheNavigationState};
}
