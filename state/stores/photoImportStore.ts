import {createStore} from 'zustand';

import type {NewPhoto} from '../../models/photo';
import type {PickedPhoto} from '../../services/types';

export interface PhotoImport extends PickedPhoto {
  /** The screen that started the import. Its key outlives the activity. */
  routeKey: string;
  /** The field, spot or section on that screen that receives the photo. */
  ownerId: string;
  /** One-based, within a selection of `total` photos. */
  position: number;
  total: number;
  /** A `stored` photo is `attached` once its owner has received it. */
  status: 'importing' | 'stored' | 'attached' | 'failed';
  /** Set from `stored` on. */
  photo?: NewPhoto;
  /** Set when `failed`. */
  failureCause?: 'storage' | 'unreadable';
}

/** Every photo between its picker and its record, with its status. */
export function createPhotoImportStore() {
  const store = createStore<PhotoImport[]>(() => []);

  function listImports(routeKey: string, status?: PhotoImport['status']) {
    const all = store.getState().filter(entry => entry.routeKey === routeKey);
    return status ? all.filter(entry => entry.status === status) : all;
  }

  function replaceImports(removed: PhotoImport[], added: PhotoImport[]) {
    const kept = store.getState().filter(entry => !removed.includes(entry));
    store.setState([...kept, ...added], true);
  }

  /** Returns false if the imports of `targets` have been removed. */
  function updateImports(targets: PickedPhoto[], update: Partial<PhotoImport>) {
    const isTarget = ({path}: PickedPhoto) =>
      targets.some(target => target.path === path);
    const imports = store
      .getState()
      .map(entry => (isTarget(entry) ? {...entry, ...update} : entry));
    store.setState(imports, true);
    return imports.some(isTarget);
  }

  async function waitForImports(routeKey: string) {
    while (listImports(routeKey, 'importing').length > 0) {
      await new Promise<void>(resolve => {
        const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
      });
    }
  }

  return {store, listImports, replaceImports, updateImports, waitForImports};
}
