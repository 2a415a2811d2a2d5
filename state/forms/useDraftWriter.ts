import type {Draft} from '../../models/draft';
import {useRepository, useServices} from '../contexts';
import {useStores} from '../stores';

type DraftContent = Omit<Draft, 'key' | 'navigationStateJson'>;

/**
 * Returns a function that stores a draft with the open screens, or deletes it
 * if `content` is null. A failure is only logged: the input is still on the
 * screen, and saving it reports a storage failure.
 */
export function useDraftWriter() {
  const repository = useRepository();
  const {logError} = useServices();
  const {store} = useStores().navigation;
  return function writeDraft(key: string, content: DraftContent | null) {
    const navigationStateJson = JSON.stringify(store.getState() ?? null);
    const write = content
      ? repository.saveDraft({...content, key, navigationStateJson})
      : repository.deleteDraft(key);
    return write.catch(error => logError(`store the draft ${key}`, error));
  };
}
