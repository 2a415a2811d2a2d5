import {useCallback} from 'react';
import {create} from 'zustand';

import {DEFAULT_SETTINGS, type Settings} from '../models/settings';
import {useAction} from './useAction';

/**
 * A copy of the stored settings. The theme and the language read it above the
 * navigator, and before the database is open.
 */
export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export function useUpdateSettings() {
  const runAction = useAction();
  return useCallback(
    async (changes: Partial<Settings>) => {
      if (await runAction(repository => repository.updateSettings(changes))) {
        useSettingsStore.setState(changes);
      }
    },
    [runAction],
  );
}
