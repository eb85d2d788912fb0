import jpeg from 'jpeg-js';
import {encodeBase64} from '../../../src/domain/bytes';
import {createEngine} from '../../../src/discovery/createEngine';
import {MAX_FIELD_COUNT, MAX_THUMBNAIL_BYTES} from '../../../src/domain/limits';
import {BluetoothState, ScanMode} from '../../../src/domain/radio';
import {generateSecretKey} from '../../../src/protocol/identity';
import {createSeededRandom} from '../../simulation/seededRandom';
import {createRadioScenario} from './radioScenario';

const DISCOVERY_MS = 10000;

let scenario;

beforeEach(() => {
  scenario = createRadioScenario();
});

/** Returns a JPEG, in base64, that is padded to the largest size that the app sends. */
function buildLargestThumbnail() {
  const bytes = new Uint8Array(MAX_THUMBNAIL_BYTES);
  const image = {width: 8, height: 8, data: new Uint8Array(8 * 8 * 4)};
  bytes.set(jpeg.encode(image).data);
  return encodeBase64(bytes);
}

const LARGE_CARD = {
  thumb: buildLargestThumbnail(),
  fields: Array.from({length: MAX_FIELD_COUNT}, (_, index) => ({
    type: 'website',
    value: `https://example.com/${String(index).repeat(250)}`,
  })),
};

/** Runs a real engine on the real adapter. `peers` maps each listed username to its peer. */
function startPhone(username, {card, ...radioOptions} = {}) {
  const radio = scenario.addRadio(radioOptions);
  const random = createSeededRandom(username);
  const peers = new Map();
  const buzzTexts = [];
  const engine = createEngine({
    radio,
    clock: radio.clock,
    random,
    onPeersChange: ({updatedPeers}) =>
      updatedPeers.forEach(peer => peers.set(peer.card.username, peer)),
    onStatusChange() {},
    onBuzz: ({text}) => buzzTexts.push(text),
  });
  const configuration = {
    secretKey: generateSecretKey(random),
    installSecret: generateSecretKey(random),
    sequenceNumber: 1,
    card: {username, interests: ['jazz'], fields: [], thumb: null, ...card},
    scanMode: ScanMode.FOREGROUND,
  };
  engine.configure(configuration);
  return {radio, engine, configuration, peers, buzzTexts};
}

describe.each([
  ['android', 'android'],
  ['android', 'ios'],
  ['ios', 'ios'],
])('%s and %s', (adaPlatform, benPlatform) => {
  let ada;
  let ben;

  beforeEach(async () => {
    ada = startPhone('ada', {platform: adaPlatform});
    ben = startPhone('ben', {platform: benPlatform});
    await scenario.clock.advance(DISCOVERY_MS);
  });

  test('list each other within 10 s', () => {
    expect(ada.peers.get('ben').card.interests).toEqual(['jazz']);
    expect(ben.peers.get('ada').card.interests).toEqual(['jazz']);
  });

  test('deliver a buzz', async () => {
    const {peerId} = ben.peers.get('ada');

    const buzz = ben.engine.sendBuzz({peerId, text: 'Hi from row 3!'});

    expect(await scenario.waitFor(buzz)).toBe('delivered');
    expect(ada.buzzTexts).toEqual(['Hi from row 3!']);
  });
});

test('a changed card reaches the peer within 5 s', async () => {
  const ada = startPhone('ada');
  const ben = startPhone('ben');
  await scenario.clock.advance(DISCOVERY_MS);

  const card = {...ada.configuration.card, interests: ['hiking']};
  ada.engine.configure({...ada.configuration, sequenceNumber: 2, card});
  await scenario.clock.advance(5000);

  expect(ben.peers.get('ada').card.interests).toEqual(['hiking']);
});

test('a phone that cannot advertise is listed through its own connection', async () => {
  const ada = startPhone('ada');
  startPhone('ben').radio.controls.setCanAdvertise(false);

  await scenario.clock.advance(DISCOVERY_MS);

  expect([...ada.peers.keys()]).toEqual(['ben']);
});

test('discovery resumes after Bluetooth was turned off and on', async () => {
  const ada = startPhone('ada');
  await scenario.clock.advance(1000);
  ada.radio.controls.setBluetoothState(BluetoothState.POWERED_OFF);
  ada.engine.configure(null);
  await scenario.clock.advance(1000);

  ada.radio.controls.setBluetoothState(BluetoothState.POWERED_ON);
  ada.engine.configure(ada.configuration);
  startPhone('ben');
  await scenario.clock.advance(DISCOVERY_MS);

  expect([...ada.peers.keys()]).toEqual(['ben']);
  expect(ada.radio.controls.isScanning()).toBe(true);
  expect(ada.radio.controls.isAdvertising()).toBe(true);
});

test('a large card travels over Wi-Fi Direct, and leaves no group', async () => {
  const ada = startPhone('ada', {card: LARGE_CARD});
  const ben = startPhone('ben');
  const sendMessageTo = jest.spyOn(ada.radio.doubles.wifiP2p, 'sendMessageTo');

  await scenario.clock.advance(DISCOVERY_MS);

  expect(ben.peers.get('ada').card).toMatchObject(LARGE_CARD);
  expect(sendMessageTo).toHaveBeenCalledTimes(1);
  expect(ada.radio.controls.isInWifiDirectGroup()).toBe(false);
  expect(ben.radio.controls.isInWifiDirectGroup()).toBe(false);
});

test('a large card reaches an iPhone over Bluetooth at the default MTU', async () => {
  startPhone('ada', {card: LARGE_CARD, mtu: 23});
  const ben = startPhone('ben', {platform: 'ios'});

  await scenario.clock.advance(DISCOVERY_MS);

  expect(ben.peers.get('ada').card).toMatchObject(LARGE_CARD);
});

test('a stop during an exchange leaves no timer and no link', async () => {
  const ada = startPhone('ada', {card: LARGE_CARD});
  startPhone('ben');
  await scenario.clock.advance(1000);

  ada.engine.configure(null);
  await scenario.clock.advance(2000);

  expect(ada.radio.clock.getTimerCount()).toBe(0);
  expect(ada.radio.controls.getConnectionCount()).toBe(0);
});
