import {createStore} from 'zustand';

import {DEFAULT_SETTINGS, type Settings} from '../../models/settings';

/**
 * A copy of the stored settings. The theme and the language read it above the
 * navigator, and before the database is open.
 */
export function createSettingsStore() {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  /** Call after `changes` are in the database. */
  function cacheSettings(changes: Partial<Settings>) {
    store.setState(changes);
  }

  return {store, cacheSettings};
}
