import {createConnection, openExistingConnection} from './openConnection';
import {runTransaction} from './runTransaction';
import {StorageError} from './StorageError';

/**
 * Returns the database handle. Its operations run one at a time, in call order, so no statement
 * can land inside another caller's transaction. Storage failures reject with a `StorageError`.
 */
export function createDatabase(services) {
  let connection = null;
  let queue = Promise.resolve();

  function enqueue(operation) {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  }

  async function wrapFailure(operationName, operation) {
    try {
      return await operation();
    } catch (error) {
      throw new StorageError(
        `Database operation ${operationName} failed`,
        error,
      );
    }
  }

  function enqueueStorageOperation(operationName, operation) {
    return enqueue(() => wrapFailure(operationName, operation));
  }

  async function closeConnection() {
    const openConnection = connection;
    connection = null;
    await openConnection?.close();
  }

  const executor = {
    async execute(sql, params = []) {
      if (connection === null) {
        throw new StorageError('The database is not open');
      }
      return wrapFailure('execute', () => connection.execute(sql, params));
    },
  };

  return {
    /** Opens the existing database. Resolves false when there is none. */
    open: () =>
      enqueueStorageOperation('open', async () => {
        await closeConnection();
        connection = await openExistingConnection(services);
        return connection !== null;
      }),

    /** Opens the database, and creates it with its key if there is none. */
    create: () =>
      enqueueStorageOperation('create', async () => {
        connection ??= await openExistingConnection(services);
        connection ??= await createConnection(services);
      }),

    execute: (sql, params) => enqueue(() => executor.execute(sql, params)),

    /** Runs `task(transaction)` atomically. `task` must execute through `transaction` only. */
    transaction: task =>
      enqueue(() => runTransaction(executor, () => task(executor))),

    close: () => enqueueStorageOperation('close', closeConnection),

    /** Removes the file before the key: a key without a file opens as a fresh install. */
    erase: () =>
      enqueueStorageOperation('erase', async () => {
        await closeConnection();
        await services.databaseDriver.remove();
        await services.keyStore.removeKey();
      }),
  };
}
