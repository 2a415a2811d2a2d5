const DATABASE_NAME = 'strandline-preview';
const STORE_NAME = 'files';

/** File contents by path, in IndexedDB. Writes resolve once committed. */
interface BrowserStore {
  readAll(): Promise<{path: string; bytes: Uint8Array}[]>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  delete(path: string): Promise<void>;
  deleteAll(): Promise<void>;
}

function openIndexedDb(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, {keyPath: 'path'});
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openBrowserStore(): Promise<BrowserStore> {
  const database = await openIndexedDb();

  function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      // An explicit commit also completes while the page unloads.
      transaction.commit();
    });
  }

  return {
    readAll: () => runRequest(store => store.getAll()),
    async write(path, bytes) {
      await runRequest(store => store.put({path, bytes}));
    },
    delete: path => runRequest(store => store.delete(path)),
    deleteAll: () => runRequest(store => store.clear()),
  };
}
