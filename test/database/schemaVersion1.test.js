import {copyFileSync} from 'node:fs';
import {join} from 'node:path';
import {selectAccount} from '../../src/redux/account/accountSlice';
import {selectBlocks} from '../../src/redux/blocks/blocksSlice';
import {selectRecentBuzzes} from '../../src/redux/buzzes/buzzesSlice';
import {loadContacts} from '../../src/redux/contacts/contactThunks';
import {selectContactList} from '../../src/redux/contacts/contactsSlice';
import {selectEncounters} from '../../src/redux/history/historySlice';
import {loadHistory} from '../../src/redux/history/historyThunks';
import {
  selectActiveProfile,
  selectProfiles,
} from '../../src/redux/profiles/profilesSlice';
import {startSimulation} from '../support/startSimulation';

// The fixture stands for the files on users' phones, so it is never regenerated. A later schema
// version adds a fixture of its own.
const FIXTURE_PATH = join(__dirname, 'fixtures', 'schemaVersion1.db');
const FIXTURE_KEY =
  '04cb4117a9d1e6939652887f3a838ccac2d0e455b6e553dad1d3dfd212214a9a';
const FIXTURE_TIME_MS = 1780315238000;

const JPEG_BASE64 = expect.stringMatching(/^\/9j\//);
const POSITION = {lat: 52.5208, lng: 13.4094, accuracyM: 12};
const MARA = {
  peerId: '866b3393e42fd737480330db0bac3c22',
  sequenceNumber: 1,
  thumbnailHash: 'cad377ece436663a67a7d12e0a39226e',
  card: {
    ephemeralId: '9c212487',
    username: 'mara_k',
    interests: ['film', 'coffee'],
    fields: [{type: 'whatsapp', value: '+12025550143'}],
    thumb: JPEG_BASE64,
  },
};

/** Starts the app on a copy of the fixture. */
async function openFixture() {
  const phone = await startSimulation().addPhone({step: 'welcome'});
  const {databaseDriver, keyStore} = phone.services;
  copyFileSync(FIXTURE_PATH, databaseDriver.controls.filePath);
  keyStore.controls.setKey(FIXTURE_KEY);
  phone.clock.jumpWallTime(FIXTURE_TIME_MS - phone.clock.getTimeMs());
  await phone.restart();
  return phone;
}

test('migrates to the schema of a fresh install', async () => {
  const readSchema = phone =>
    phone.queryFile('SELECT name, sql FROM sqlite_master ORDER BY name');
  const freshPhone = await startSimulation().addPhone({step: 'permissions'});

  expect(readSchema(await openFixture())).toEqual(readSchema(freshPhone));
});

test('keeps every row of every table', async () => {
  const phone = await openFixture();
  const expectedCounts = {
    account: 1,
    profiles: 2,
    profile_fields: 2,
    encounters: 2,
    contacts: 1,
    buzzes: 3,
    blocks: 1,
  };

  const counts = Object.keys(expectedCounts).map(table => [
    table,
    phone.queryFile(`SELECT * FROM ${table}`).length,
  ]);

  expect(Object.fromEntries(counts)).toEqual(expectedCounts);
});

test('keeps the account and its settings', async () => {
  const phone = await openFixture();

  expect(phone.select(selectAccount)).toMatchObject({
    ageVerified: true,
    verifiedAt: 1780315200000,
    isPro: true,
    proExpiresAt: 1782907200000,
    installSecret: expect.stringMatching(/^58aa14be[0-9a-f]{56}$/),
    hasConfirmedBroadcast: true,
    isBackgroundRadarEnabled: true,
    autoOffHours: 4,
    buzzAudience: 'contacts',
  });
});

test('keeps the profiles, their keys and the visibility of each link', async () => {
  const phone = await openFixture();

  expect(phone.select(selectProfiles)).toMatchObject([
    {
      name: 'Personal',
      username: 'sunny_dev',
      interests: ['hiking', 'jazz'],
      photoThumb: JPEG_BASE64,
      secretKey: expect.stringMatching(/^56bb6b1b[0-9a-f]{56}$/),
      sequenceNumber: 1,
      fields: [
        {type: 'instagram', value: 'sunny.dev', visible: true},
        {type: 'email', value: 'sunny@example.com', visible: false},
      ],
    },
    {name: 'Work', username: 'sunny_work', photoThumb: null, fields: []},
  ]);
});

test('keeps the active profile', async () => {
  const phone = await openFixture();

  expect(phone.select(selectActiveProfile).name).toBe('Work');
});

test('finds the contact by its note', async () => {
  const phone = await openFixture();

  await phone.dispatch(loadContacts('cafe 東京'));

  expect(phone.select(selectContactList).items).toMatchObject([
    {
      ...MARA,
      note: 'Zoë’s café, 東京 🎷\nRow 3',
      savedAt: 1780315205000,
      metAt: 1780315205000,
      position: POSITION,
    },
  ]);
});

test('lists the encounter that is not blocked', async () => {
  const phone = await openFixture();

  await phone.dispatch(loadHistory(''));

  expect(phone.select(selectEncounters)).toMatchObject([
    {
      ...MARA,
      firstSeenAt: 1780315200254,
      lastSeenAt: 1780315231100,
      expiresAt: 1780401600254,
      position: POSITION,
    },
  ]);
});

test('lists the buzzes that are not blocked', async () => {
  const phone = await openFixture();

  expect(phone.select(selectRecentBuzzes)).toMatchObject([
    {...MARA, text: 'Coffee?', status: 'received', isRead: false},
    {...MARA, text: 'Hi from row 3!', status: 'delivered', usesQuota: true},
  ]);
});

test('keeps the block with everything that it matches by', async () => {
  const phone = await openFixture();

  expect(phone.select(selectBlocks)).toMatchObject([
    {
      peerId: '402df0854f07df765695986cd7a69873',
      displayName: 'rex_99',
      usernameHash: expect.stringMatching(/^a82d6f77[0-9a-f]{56}$/),
      photoHash: '6cc2beeff608f1369782d4b55463e9d5',
      senderTag: '0772d478483c3a49815098582b308b5c',
    },
  ]);
});
