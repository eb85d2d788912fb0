import {existsSync, rmSync} from 'node:fs';
import {Database} from '@signalapp/sqlcipher';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE)/;

/** Opens the SQLCipher file at `filePath` with the raw `key`, as the phone's driver does. */
export function openSqlCipherFile(filePath, key) {
  const database = new Database(filePath);
  // SQLCipher otherwise prints each expected decryption failure to stderr.
  database.pragma('cipher_log_level = NONE');
  database.pragma(`key = "x'${key}'"`);
  return database;
}

/**
 * Returns a `databaseDriver` on a real SQLCipher file. `isDurable` turns on the file
 * synchronization that a phone uses, which only benchmarks need.
 */
export function createSqlCipherDriver(filePath, {isDurable = false} = {}) {
  const openDatabases = new Set();
  let isDiskFull = false;
  let onStatement = null;

  function closeDatabase(database) {
    if (openDatabases.delete(database)) {
      database.close();
    }
  }

  async function execute(database, sql, params) {
    await onStatement?.(sql);
    if (!openDatabases.has(database)) {
      // The process was killed, so its code never continues.
      return new Promise(() => {});
    }
    if (isDiskFull && WRITE_STATEMENT_PATTERN.test(sql)) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    const statement = database.prepare(sql);
    try {
      return {rows: statement.all(params)};
    } finally {
      statement.close();
    }
  }

  return {
    exists: async () => existsSync(filePath),
    async open({key, mustExist}) {
      if (mustExist && !existsSync(filePath)) {
        throw new Error('SQLITE_CANTOPEN: the file does not exist');
      }
      const database = openSqlCipherFile(filePath, key);
      openDatabases.add(database);
      try {
        database.pragma(`synchronous = ${isDurable ? 'FULL' : 'OFF'}`);
      } catch (error) {
        closeDatabase(database);
        throw error;
      }
      return {
        execute: (sql, params) => execute(database, sql, params),
        close: async () => closeDatabase(database),
      };
    },
    async remove() {
      rmSync(filePath, {force: true});
      rmSync(`${filePath}-journal`, {force: true});
    },
    controls: {
      filePath,
      setDiskFull(nextIsDiskFull) {
        isDiskFull = nextIsDiskFull;
      },
      /** Awaits `listener(sql)` before each statement, so it can delay or fail one. Null removes it. */
      setStatementListener(listener) {
        onStatement = listener;
      },
      /** Abandons every connection, and with it any open transaction. */
      killProcess() {
        [...openDatabases].forEach(closeDatabase);
      },
    },
  };
}
