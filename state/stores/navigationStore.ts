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

  /** The open screens, as a draft stores them. */
  function serializeNavigationState(): string {
    return JSON.stringify(store.getState().initialState ?? null);
  }

  return {store, cacheNavigationState, serializeNavigationState};
}
