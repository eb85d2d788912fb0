import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {Database} from '@signalapp/sqlcipher';
import {verifyAge} from '../../src/redux/account/accountThunks';
import {selectAppStatus} from '../../src/redux/app/appSlice';
import {deleteAllData, loadApp} from '../../src/redux/app/appThunks';
import {selectSetupStep} from '../../src/redux/app/selectSetupStep';
import {updateProfile} from '../../src/redux/profiles/profileThunks';
import {selectActiveProfile} from '../../src/redux/profiles/profilesSlice';
import {buildDraft} from '../support/setUpPhone';
import {openSqlCipherFile} from '../support/sqlCipherDriver';
import {startSimulation} from '../support/startSimulation';

const KEY_RETRY_MS = 1000;
const OTHER_KEY = 'ab'.repeat(32);

async function startPhone(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({isRadarOn: false, ...options});
  const {databaseDriver, keyStore} = phone.services;
  async function restart() {
    phone.restart();
    await simulation.advance(KEY_RETRY_MS);
  }
  /** Kills the process just before the first statement that matches `pattern`. */
  async function killDuring(pattern, thunk) {
    databaseDriver.controls.setStatementListener(
      sql => pattern.test(sql) && phone.kill(),
    );
    phone.dispatch(thunk);
    await simulation.advance(0);
    databaseDriver.controls.setStatementListener(null);
    await restart();
  }
  return {
    phone,
    restart,
    killDuring,
    keyStore: keyStore.controls,
    filePath: databaseDriver.controls.filePath,
  };
}

describe('encryption', () => {
  test('the file holds no readable username', async () => {
    const {phone, filePath} = await startPhone({username: 'sunny_dev'});

    expect(phone.queryFile('SELECT username FROM profiles')).toEqual([
      {username: 'sunny_dev'},
    ]);
    expect(readFileSync(filePath).includes('sunny_dev')).toBe(false);
  });

  test.each([
    ['without a key', filePath => new Database(filePath)],
    ['with another key', filePath => openSqlCipherFile(filePath, OTHER_KEY)],
  ])('the file does not open %s', async (title, openFile) => {
    const {filePath} = await startPhone();
    const database = openFile(filePath);

    expect(() => database.prepare('SELECT * FROM profiles').all()).toThrow(
      'not a database',
    );
    database.close();
  });
});

describe('a fresh install', () => {
  test('stores nothing about a person under 18', async () => {
    const {phone, filePath, keyStore} = await startPhone({step: 'welcome'});
    phone.services.ageVerifier.controls.setAge(17);

    await phone.dispatch(verifyAge());

    expect([existsSync(filePath), keyStore.getKey()]).toEqual([false, null]);
  });

  test('replaces a key that an earlier install left behind', async () => {
    const {phone, keyStore} = await startPhone({step: 'welcome'});
    keyStore.setKey(OTHER_KEY);

    await phone.dispatch(verifyAge());

    expect(keyStore.getKey()).not.toBe(OTHER_KEY);
  });

  test.each(['welcome', 'permissions', 'profile', 'complete'])(
    'resumes at the step %s',
    async step => {
      const {phone, restart} = await startPhone({step});

      await restart();

      expect(phone.select(selectSetupStep)).toBe(step);
    },
  );
});

describe('unreadable data', () => {
  test.each([
    ['the key read fails', ({keyStore}) => keyStore.setReadFailing(true)],
    ['the key is missing', ({keyStore}) => keyStore.setKey(null)],
    ['the key is wrong', ({keyStore}) => keyStore.setKey(OTHER_KEY)],
    [
      'the file is corrupt',
      ({filePath}) =>
        writeFileSync(filePath, readFileSync(filePath).fill(7, 100, 9000)),
    ],
    [
      'the schema is newer',
      ({phone}) => phone.queryFile('PRAGMA user_version = 999'),
    ],
  ])(
    'leads to recovery and overwrites nothing when %s',
    async (title, injectFault) => {
      const context = await startPhone();
      injectFault(context);
      const readStorage = () => [
        readFileSync(context.filePath, 'hex'),
        context.keyStore.getKey(),
      ];
      const storageBefore = readStorage();

      await context.restart();

      expect(context.phone.select(selectAppStatus)).toBe('unreadable');
      expect(readStorage()).toEqual(storageBefore);
    },
  );

  test('opens on Retry once the key can be read', async () => {
    const {phone, restart, keyStore} = await startPhone();
    keyStore.setReadFailing(true);
    await restart();
    keyStore.setReadFailing(false);

    await phone.dispatch(loadApp());

    expect(phone.select(selectActiveProfile).username).toBe('sunny_dev');
  });

  test('can be erased without its key', async () => {
    const {phone, restart, keyStore, filePath} = await startPhone();
    keyStore.setKey(null);
    await restart();

    await phone.dispatch(deleteAllData());

    expect([phone.select(selectAppStatus), existsSync(filePath)]).toEqual([
      'ready',
      false,
    ]);
  });

  test('is not caused by a full disk', async () => {
    const {phone, restart} = await startPhone({isPro: true});
    phone.services.databaseDriver.controls.setDiskFull(true);

    await restart();

    expect(phone.select(selectAppStatus)).toBe('ready');
  });
});

describe('a kill', () => {
  test('during a migration leaves a state that setup continues from', async () => {
    const {phone, killDuring} = await startPhone({step: 'welcome'});

    await killDuring(/CREATE TABLE contacts/, verifyAge());
    await phone.dispatch(verifyAge());

    expect(phone.select(selectSetupStep)).toBe('permissions');
  });

  test('during a save keeps the previous profile whole', async () => {
    const fields = [{type: 'x', value: 'sunny'}];
    const {phone, killDuring} = await startPhone({fields});
    const profile = phone.select(selectActiveProfile);

    await killDuring(
      /INSERT INTO profile_fields/,
      updateProfile(profile.id, buildDraft({username: 'renamed', fields})),
    );

    expect(phone.select(selectActiveProfile)).toEqual(profile);
  });

  test('between the two removals of Delete all data opens at Welcome', async () => {
    const {phone, restart} = await startPhone();
    const hasReachedKey = new Promise(resolve => {
      phone.services.keyStore.removeKey = () => new Promise(resolve);
    });
    phone.dispatch(deleteAllData());
    await hasReachedKey;

    await restart();

    expect([
      phone.select(selectAppStatus),
      phone.select(selectSetupStep),
    ]).toEqual(['ready', 'welcome']);
  });
});
