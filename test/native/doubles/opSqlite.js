import fs from 'node:fs';
import Database from '@signalapp/sqlcipher';

/**
 * op-sqlite over real SQLCipher, following `opsqlite_open` in its OPBridge.cpp.
 * With `appliesKey` false it ignores the key, as a build that links plain SQLite does.
 */
export function createOpSqliteDouble({
  isSQLCipher = true,
  appliesKey = isSQLCipher,
} = {}) {
  let openCount = 0;

  function open({name, location, encryptionKey, failOnCreate}) {
    const filePath = `${location}/${name}`;
    fs.mkdirSync(location, {recursive: true});
    if (failOnCreate && !fs.existsSync(filePath)) {
      throw new Error('could not open database');
    }
    const database = new Database(filePath);
    // SQLCipher would print the decryption errors that some tests cause on purpose.
    database.pragma('cipher_log_level = NONE');
    if (appliesKey && encryptionKey) {
      database.pragma(`key = "${encryptionKey}"`);
    }
    openCount += 1;

    return {
      execute: async (sql, params) => ({
        rows: database.prepare(sql).all(params),
        rowsAffected: 0,
      }),
      close() {
        database.close();
        openCount -= 1;
      },
    };
  }

  return {
    isSQLCipher: () => isSQLCipher,
    open,
    controls: {getOpenCount: () => openCount},
  };
}
