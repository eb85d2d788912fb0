const DATABASE_NAME = 'hereabouts-preview';
const STORE_NAME = 'files';

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Returns one value, stored under `name`, that survives a reload. `read` resolves undefined if it is absent. */
export function createIndexedDbFile(name) {
  const databasePromise = openDatabase();

  async function runTransaction(mode, createRequest) {
    const transaction = (await databasePromise).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    read: () => runTransaction('readonly', store => store.get(name)),
    write: value =>
      runTransaction('readwrite', store => store.put(value, name)),
    remove: () => runTransaction('readwrite', store => store.delete(name)),
  };
}
