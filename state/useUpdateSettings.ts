import type {Settings} from '../models/settings';
import {useStores} from './stores';
import {useAction} from './useAction';

export function useUpdateSettings() {
  const runAction = useAction();
  const {cacheSettings} = useStores().settings;
  return async function updateSettings(changes: Partial<Settings>) {
    if (await runAction(repository => repository.updateSettings(changes))) {
      cacheSettings(changes);
    }
  };
}
