import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  loadContacts,
  shareContacts,
} from '../../src/redux/contacts/contactThunks';
import {selectContactList} from '../../src/redux/contacts/contactsSlice';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {deleteAllData} from '../../src/redux/app/appThunks';
import {blockPerson} from '../../src/redux/blocks/blockThunks';
import {sendBuzz} from '../../src/redux/buzzes/sendBuzz';
import {selectEncounters} from '../../src/redux/history/historySlice';
import {loadHistory} from '../../src/redux/history/historyThunks';
import {
  createProfile,
  switchProfile,
} from '../../src/redux/profiles/profileThunks';
import {confirmFirstBroadcast} from '../../src/redux/radar/radarThunks';
import {setUpAgeCheck} from '../native/doubles/ageCheck';
import {DISCOVERY_MS, findPeer} from '../support/peers';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';
import {buildThumbnail} from '../support/thumbnails';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
// `NetInfo.fetch()` reads the connection state, and sends nothing.
const NETWORK_API =
  /(?<!NetInfo\.)\bfetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon/;

afterEach(() => jest.restoreAllMocks());

/** Uses each feature on the Pro `phone`, whose radar is off. Resolves what each one achieved. */
async function runJourney(simulation, phone) {
  const other = await simulation.addPhone({
    username: 'mara_k',
    photoThumb: buildThumbnail(1),
  });
  const {profileId} = await phone.dispatch(
    createProfile(buildDraft({name: 'Work', username: 'sunny_work'})),
  );
  await phone.dispatch(switchProfile(profileId));
  await phone.dispatch(confirmFirstBroadcast());
  await simulation.advance(DISCOVERY_MS);
  const {peerId} = findPeer(phone, 'mara_k');
  const {contactId} = await phone.dispatch(saveContact(peerId));
  const buzzResult = phone.dispatch(sendBuzz(peerId, 'Hi'));
  await simulation.advance(DISCOVERY_MS);
  await phone.dispatch(loadContacts(''));
  await phone.dispatch(loadHistory(''));
  await phone.dispatch(shareContacts([contactId]));
  const outcome = {
    isListedByOther: findPeer(other, 'sunny_work') !== undefined,
    buzzStatus: (await buzzResult).status,
    contactCount: phone.select(selectContactList).items.length,
    encounterCount: phone.select(selectEncounters).length,
    sharedCount: phone.services.sharing.controls.getShared().length,
  };
  await phone.dispatch(blockPerson(peerId));
  await phone.dispatch(deleteAllData());
  return outcome;
}

test('every feature after the age check and the purchase works offline', async () => {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({isPro: true, isRadarOn: false});
  phone.services.connectivity.controls.setOnline(false);

  const outcome = await runJourney(simulation, phone);

  expect(outcome).toEqual({
    isListedByOther: true,
    buzzStatus: 'delivered',
    contactCount: 1,
    encounterCount: 1,
    sharedCount: 1,
  });
});

test('in a full journey, the only network request is the age check', async () => {
  const {ageVerifier, fetch} = setUpAgeCheck();
  jest.spyOn(global, 'fetch').mockImplementation(fetch);
  const simulation = startSimulation();
  const phone = await simulation.addPhone({
    isPro: true,
    isRadarOn: false,
    overrides: {ageVerifier},
  });

  await runJourney(simulation, phone);

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://people.googleapis.com/v1/people/me?personFields=ageRanges',
  ]);
});

test('no screen or adapter other than the age check calls a network API', () => {
  const callerPaths = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith('.js'))
    .filter(path =>
      NETWORK_API.test(readFileSync(join(SOURCE_DIRECTORY, path), 'utf8')),
    );

  expect(callerPaths).toEqual([join('native', 'fetchAgeResult.js')]);
});

test('no device address is sent or stored', async () => {
  const simulation = startSimulation();
  const packets = [];
  simulation.medium.subscribeToTraffic(({bytes}) => packets.push(bytes));
  const phone = await simulation.addPhone({isPro: true});
  await simulation.addPhone({username: 'mara_k'});
  await simulation.advance(DISCOVERY_MS);
  await phone.dispatch(saveContact(findPeer(phone, 'mara_k').peerId));

  const records = JSON.stringify([
    phone.store.getState(),
    phone.queryFile('SELECT * FROM encounters'),
    phone.queryFile('SELECT * FROM contacts'),
  ]);

  // The medium's device addresses are `handle-<number>`.
  expect(records + Buffer.concat(packets)).not.toMatch(/handle-\d/);
});
