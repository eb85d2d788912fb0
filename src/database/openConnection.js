import {bytesToHex} from '@noble/hashes/utils.js';
import {migrateDatabase} from './migrate';
import {StorageError} from './StorageError';

const KEY_BYTE_COUNT = 32;
const KEY_READ_RETRY_DELAYS_MS = [200, 800];

/** A rejection never means "no key": the key store fails transiently, so the read is retried. */
async function readKey({clock, keyStore}) {
  for (const delayMs of KEY_READ_RETRY_DELAYS_MS) {
    try {
      return await keyStore.readKey();
    } catch {
      await new Promise(resolve => clock.setTimeout(resolve, delayMs));
    }
  }
  return keyStore.readKey();
}

async function openAndMigrate(databaseDriver, options) {
  const connection = await databaseDriver.open(options);
  try {
    await connection.execute('PRAGMA foreign_keys = ON', []);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Resolves a connection to the existing database, or null when there is no file.
 * Rejects, and writes nothing, when the key or the file cannot be read.
 */
export async function openExistingConnection(services) {
  const key = await readKey(services);
  if (!(await services.databaseDriver.exists())) {
    return null;
  }
  if (key === null) {
    throw new StorageError('The database file exists but its key is missing');
  }
  return openAndMigrate(services.databaseDriver, {key, mustExist: true});
}

/** Creates the database under a new key, which replaces any key left by an earlier install. */
export async function createConnection(services) {
  const key = bytesToHex(services.random.getBytes(KEY_BYTE_COUNT));
  await services.keyStore.writeKey(key);
  if ((await readKey(services)) !== key) {
    throw new StorageError(
      'The key store did not return the key that was written',
    );
  }
  return openAndMigrate(services.databaseDriver, {key, mustExist: false});
}
