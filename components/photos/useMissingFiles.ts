import {useState} from 'react';

import type {NewPhoto} from '../../models/photo';
import {useLocalization} from '../../state/contexts';

/**
 * For a view around a `PhotoImage`, whose accessible name hides the text of the
 * missing-file placeholder and must therefore repeat it.
 */
export function useMissingFiles() {
  const {t} = useLocalization();
  const [missingIds, setMissingIds] = useState<string[]>([]);
  return {
    markMissing: ({id}: NewPhoto) => setMissingIds(ids => [...ids, id]),
    getAccessibleName: ({id}: NewPhoto, name: string) =>
      missingIds.includes(id) ? `${name}, ${t('photos.fileMissing')}` : name,
  };
}
