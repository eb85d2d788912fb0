import {createDatabaseDriver} from '../../src/native/createDatabaseDriver';
import {createFileAccessDouble} from './doubles/fileAccess';
import {createOpSqliteDouble} from './doubles/opSqlite';

const KEY = 'a1'.repeat(32);
const OTHER_KEY = 'b2'.repeat(32);
const FILE_PATH = 'databases/EncryptedDatabase/hereabouts.db';

let files;

afterEach(() => files.dispose());

function setUpDriver({platform = 'android', ...opSqliteOptions} = {}) {
  const fileAccess = createFileAccessDouble(platform);
  const opSqlite = createOpSqliteDouble(opSqliteOptions);
  files = fileAccess.controls;
  const driver = createDatabaseDriver({opSqlite, fileAccess, platform});
  return {driver, getOpenCount: opSqlite.controls.getOpenCount};
}

async function createDatabaseFile(driver) {
  const database = await driver.open({key: KEY, mustExist: false});
  await database.execute('CREATE TABLE profiles (username TEXT)');
  await database.execute('INSERT INTO profiles VALUES (?)', ['sunny_dev']);
  await database.close();
}

test('reads stored rows after reopening with the same key', async () => {
  const {driver} = setUpDriver();
  await createDatabaseFile(driver);

  const database = await driver.open({key: KEY, mustExist: true});
  const result = await database.execute('SELECT username FROM profiles');
  await database.close();

  expect(result).toEqual({rows: [{username: 'sunny_dev'}]});
});

test('writes no readable text to the file', async () => {
  await createDatabaseFile(setUpDriver().driver);

  expect(files.readFile(FILE_PATH).includes('sunny_dev')).toBe(false);
});

test('keeps the iOS file in the directory that is excluded from backups', async () => {
  await createDatabaseFile(setUpDriver({platform: 'ios'}).driver);

  expect(files.listFiles()).toEqual([
    'Library/EncryptedDatabase/hereabouts.db',
  ]);
});

test('reports whether the file exists', async () => {
  const {driver} = setUpDriver();
  expect(await driver.exists()).toBe(false);

  await createDatabaseFile(driver);

  expect(await driver.exists()).toBe(true);
});

test('refuses a build without SQLCipher', async () => {
  const {driver} = setUpDriver({isSQLCipher: false});

  await expect(createDatabaseFile(driver)).rejects.toThrow('without SQLCipher');
});

test('refuses a connection that ignored the key', async () => {
  const {driver} = setUpDriver({appliesKey: false});

  await expect(createDatabaseFile(driver)).rejects.toThrow('cipher_status');
});

test.each(['', null, undefined, 'a1', `${KEY}00`, 'z'.repeat(64)])(
  'refuses the key %j',
  async key => {
    const {driver} = setUpDriver();

    await expect(driver.open({key, mustExist: false})).rejects.toThrow(
      '64 hexadecimal digits',
    );
  },
);

test('rejects a wrong key and leaves the file unchanged', async () => {
  const {driver} = setUpDriver();
  await createDatabaseFile(driver);
  const originalBytes = files.readFile(FILE_PATH);

  await expect(driver.open({key: OTHER_KEY, mustExist: true})).rejects.toEqual(
    expect.objectContaining({
      message: expect.stringContaining('not a database'),
    }),
  );
  expect(files.readFile(FILE_PATH)).toEqual(originalBytes);
});

test('closes the connection when a check fails', async () => {
  const {driver, getOpenCount} = setUpDriver({appliesKey: false});

  await createDatabaseFile(driver).catch(() => {});

  expect(getOpenCount()).toBe(0);
});

test('creates no file when mustExist is set', async () => {
  const {driver} = setUpDriver();

  await expect(driver.open({key: KEY, mustExist: true})).rejects.toThrow();
  expect(files.listFiles()).toEqual([]);
});

test('removes the file and its journals', async () => {
  const {driver} = setUpDriver();
  ['', '-journal', '-wal', '-shm'].forEach(suffix =>
    files.writeFile(FILE_PATH + suffix),
  );

  await driver.remove();

  expect(files.listFiles()).toEqual([]);
});

test('remove resolves when there is no file', async () => {
  await expect(setUpDriver().driver.remove()).resolves.toBeUndefined();
});

test('remove rejects when the file remains', async () => {
  const {driver} = setUpDriver();
  files.writeFile(FILE_PATH);
  files.preventRemoval(FILE_PATH);

  await expect(driver.remove()).rejects.toThrow('Failed to unlink');
});
