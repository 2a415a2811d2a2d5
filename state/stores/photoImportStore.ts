import {createStore} from 'zustand';

import type {NewPhoto} from '../../models/photo';

type PhotoImportState =
  | {status: 'importing'}
  /** The file is stored. A form's photo is `attached` once it is a form value. */
  | {status: 'stored' | 'attached'; photo: NewPhoto}
  | {status: 'failed'; cause: 'storage' | 'unreadable'};

export interface PhotoImport {
  /** The path of the picked file. */
  id: string;
  /** The screen that started the import. Its key outlives the activity. */
  routeKey: string;
  /** The field, spot or section on that screen that receives the photo. */
  ownerId: string;
  name: string | null;
  /** One-based, within a selection of `total` photos. */
  position: number;
  total: number;
  state: PhotoImportState;
}

/** Every photo between its picker and its record, with its state. */
export function createPhotoImportStore() {
  const store = createStore<PhotoImport[]>(() => []);

  function updateImports(update: (imports: PhotoImport[]) => PhotoImport[]) {
    store.setState(update, true);
  }

  /** Returns false if the import has been removed. */
  function setImportState(id: string, state: PhotoImportState): boolean {
    updateImports(all =>
      all.map(entry => (entry.id === id ? {...entry, state} : entry)),
    );
    return store.getState().some(entry => entry.id === id);
  }

  /** Returns each stored photo once, for its form to attach. */
  function takeStoredPhotos(isOwned: (entry: PhotoImport) => boolean) {
    const photos: NewPhoto[] = [];
    const imports = store.getState().map(entry => {
      if (entry.state.status !== 'stored' || !isOwned(entry)) {
        return entry;
      }
      photos.push(entry.state.photo);
      return {...entry, state: {...entry.state, status: 'attached' as const}};
    });
    if (photos.length > 0) {
      store.setState(imports, true);
    }
    return photos;
  }

  function listImports(routeKey: string): PhotoImport[] {
    return store.getState().filter(entry => entry.routeKey === routeKey);
  }

  function hasPendingImports(routeKey: string): boolean {
    return listImports(routeKey).some(isImporting);
  }

  async function waitForImports(routeKey: string): Promise<PhotoImport[]> {
    while (hasPendingImports(routeKey)) {
      await new Promise<void>(resolve => {
        const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
      });
    }
    return listImports(routeKey);
  }

  /** Returns the files of the removed imports, which the caller releases. */
  function removeImports(routeKey: string): string[] {
    const fileUris = listImports(routeKey).flatMap(({state}) =>
      'photo' in state ? [state.photo.fileUri] : [],
    );
    updateImports(all => all.filter(entry => entry.routeKey !== routeKey));
    return fileUris;
  }

  return {
    store,
    updateImports,
    setImportState,
    takeStoredPhotos,
    hasPendingImports,
    waitForImports,
    removeImports,
  };
}

export function isImporting({state}: PhotoImport): boolean {
  return state.status === 'importing';
}

export function hasFailed({state}: PhotoImport): boolean {
  return state.status === 'failed';
}
