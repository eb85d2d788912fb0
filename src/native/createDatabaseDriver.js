/** `AppDelegate.swift` excludes the directory of this name from backups. */
const DIRECTORY_NAME = 'EncryptedDatabase';
const FILE_NAME = 'hereabouts.db';
const JOURNAL_SUFFIXES = ['-journal', '-wal', '-shm'];
const KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** Rejects unless `database` is keyed and the key decrypts its first page. */
async function verifyEncryption(database) {
  const {rows} = await database.execute('PRAGMA cipher_status');
  if (Number(rows[0]?.cipher_status) !== 1) {
    throw new Error('PRAGMA cipher_status is not 1: encryption is inactive');
  }
  // A wrong key goes unnoticed until the first read.
  await database.execute('SELECT count(*) FROM sqlite_master');
}

/** Creates the `databaseDriver` service from op-sqlite and react-native-file-access. */
export function createDatabaseDriver({opSqlite, fileAccess, platform}) {
  const {Dirs, FileSystem} = fileAccess;
  const baseDirectory = platform === 'ios' ? Dirs.LibraryDir : Dirs.DatabaseDir;
  const directory = `${baseDirectory}/${DIRECTORY_NAME}`;
  const filePath = `${directory}/${FILE_NAME}`;

  async function open({key, mustExist}) {
    // op-sqlite silently writes plaintext in a build without SQLCipher, or with an empty key.
    if (!opSqlite.isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher');
    }
    if (!KEY_PATTERN.test(key)) {
      throw new Error('key must be 64 hexadecimal digits');
    }

    const database = opSqlite.open({
      name: FILE_NAME,
      location: directory,
      // The raw key form skips key derivation, which would block the JavaScript thread.
      encryptionKey: `x'${key}'`,
      failOnCreate: Boolean(mustExist),
    });
    try {
      await verifyEncryption(database);
    } catch (error) {
      database.close();
      throw error;
    }

    return {
      async execute(sql, params) {
        const {rows} = await database.execute(sql, params);
        return {rows};
      },
      close: async () => database.close(),
    };
  }

  async function remove() {
    // The main file goes first, so an interruption never leaves it without its journal.
    const journalPaths = JOURNAL_SUFFIXES.map(suffix => filePath + suffix);
    for (const path of [filePath, ...journalPaths]) {
      if (await FileSystem.exists(path)) {
        // `unlink` rejects if the file remains. op-sqlite's own `delete` ignores that failure.
        await FileSystem.unlink(path);
      }
    }
  }

  return {exists: () => FileSystem.exists(filePath), open, remove};
}
