import {
  MAX_WIFI_DIRECT_GROUPS_PER_MINUTE,
  WIFI_DIRECT_TIMEOUT_MS,
} from '../../src/discovery/tuning';
import {isLargeCard} from '../../src/discovery/wifiDirect';
import {
  BLE_CARD_LIMIT_BYTES,
  MAX_THUMBNAIL_BYTES,
} from '../../src/domain/limits';
import {MessageType} from '../../src/protocol/messages';
import {generateGroupCredentials} from '../../src/protocol/wifiDirectOffer';
import {
  buildLargeCard,
  buildSummary,
  buildTestCard,
  buildThumb,
} from '../protocol/fixtures';
import {createSeededRandom} from '../simulation/seededRandom';
import {createRoom, DISCOVERY_MS, startPair} from './support/room';
import {
  buildHello,
  createScriptedPeer,
  listMessages,
} from './support/scriptedPeer';

const card = buildLargeCard('mara');
const hello = buildHello(buildSummary('visitor'));
const QUERY = {type: MessageType.WIFI_DIRECT_QUERY};

function countWifiTransfers(room) {
  return room.traffic.filter(packet => packet.channel === 'wifi_direct').length;
}

function listGroupStates(...phones) {
  return phones.map(phone => phone.radio.controls.isInWifiDirectGroup());
}

function failStep(step) {
  return {setUpRadio: controls => controls.setFailingWifiDirectStep(step)};
}

test('the thumbnail of a large card goes over Wi-Fi Direct only', async () => {
  const {room, alex} = await startPair({maraOptions: {card}});

  expect(alex.findPeer('mara').card).toMatchObject(card);
  expect(countWifiTransfers(room)).toBe(1);
  expect(room.getSentBytes('gatt').includes('JFIF')).toBe(false);
});

test('both phones leave the group after the transfer', async () => {
  const {alex, mara} = await startPair({maraOptions: {card}});

  expect(listGroupStates(alex, mara)).toEqual([false, false]);
});

test('the peer is listed while the group is still forming', async () => {
  const {alex} = await startPair({
    model: {groupCreationDelayMs: 8000},
    maraOptions: {card},
  });

  expect(alex.findPeer('mara').card.thumb).toBeNull();
});

test('a slow group outlasts the idle timeout of the Bluetooth link', async () => {
  const {room} = await startPair({
    model: {groupCreationDelayMs: 10000, groupJoinDelayMs: 8000},
    maraOptions: {card},
  });

  await room.advance(WIFI_DIRECT_TIMEOUT_MS);

  expect(countWifiTransfers(room)).toBe(1);
});

test.each([
  [BLE_CARD_LIMIT_BYTES, false],
  [BLE_CARD_LIMIT_BYTES + 1, true],
])('a card of %i bytes needs Wi-Fi Direct: %s', (cardByteCount, expected) => {
  expect(isLargeCard({cardByteCount})).toBe(expected);
});

test('an ordinary card with the largest thumbnail stays on Bluetooth', async () => {
  const thumb = buildThumb('mara', MAX_THUMBNAIL_BYTES);

  const {room, alex} = await startPair({
    maraOptions: {card: buildTestCard('mara', {thumb})},
  });

  expect(alex.findPeer('mara').card.thumb).toBe(thumb);
  expect(countWifiTransfers(room)).toBe(0);
});

test.each([
  ['the requester is an iPhone', {platform: 'ios'}, {}],
  ['the owner is an iPhone', {}, {platform: 'ios'}],
  ['the group cannot be created', failStep('create'), {}],
  ['the group cannot be joined', {}, failStep('join')],
  ['the transfer fails', {}, failStep('send')],
])(
  'Bluetooth carries the whole card when %s',
  async (_, alexOptions, maraOptions) => {
    const {room, alex, mara} = await startPair({
      alexOptions,
      maraOptions: {...maraOptions, card},
    });

    expect(alex.findPeer('mara').card).toMatchObject(card);
    expect(countWifiTransfers(room)).toBe(0);
    expect(listGroupStates(alex, mara)).toEqual([false, false]);
  },
);

test.each(['groupCreationDelayMs', 'groupJoinDelayMs'])(
  'Bluetooth carries the card when %s exceeds the timeout',
  async delayName => {
    const {room, alex} = await startPair({
      model: {[delayName]: 60000},
      maraOptions: {card},
    });

    await room.advance(WIFI_DIRECT_TIMEOUT_MS);

    expect(alex.findPeer('mara').card).toMatchObject(card);
  },
);

test('two large cards share one group, and both arrive', async () => {
  const alexCard = buildLargeCard('alex');

  const {room, alex, mara} = await startPair({
    alexOptions: {card: alexCard},
    maraOptions: {card},
  });

  expect(alex.findPeer('mara').card).toMatchObject(card);
  expect(mara.findPeer('alex').card).toMatchObject(alexCard);
  expect(countWifiTransfers(room)).toBe(1);
});

test('the requester limits its groups', async () => {
  const room = createRoom();
  const alex = room.addPhone('alex');

  for (const name of ['mara', 'noor', 'ines']) {
    const owner = room.addPhone(name, {card: buildLargeCard(name)});
    await room.advance(DISCOVERY_MS);
    owner.engine.configure(null);
  }

  expect(alex.listPeers().filter(peer => peer.card.thumb)).toHaveLength(3);
  expect(countWifiTransfers(room)).toBe(MAX_WIFI_DIRECT_GROUPS_PER_MINUTE);
});

test('the owner limits its groups', async () => {
  const room = createRoom();
  const mara = room.addPhone('mara', {card});

  const link = await createScriptedPeer(room).connectTo(mara, {
    greeting: [hello, ...Array(5).fill(QUERY)],
  });
  await room.advance(1000);

  expect(listMessages(link, MessageType.WIFI_DIRECT_READY)).toHaveLength(
    MAX_WIFI_DIRECT_GROUPS_PER_MINUTE,
  );
});

test('an offer that no query preceded is not joined', async () => {
  const room = createRoom();
  const mara = room.addPhone('mara', {card});
  const credentials = generateGroupCredentials(createSeededRandom(1));

  await createScriptedPeer(room).connectTo(mara, {
    greeting: [hello, {type: MessageType.WIFI_DIRECT_OFFER, credentials}],
  });
  await room.advance(100);

  expect(listGroupStates(mara)).toEqual([false]);
});

test('a card change while joining sends nothing over Wi-Fi Direct', async () => {
  const {room, mara} = await startPair({
    model: {groupJoinDelayMs: 5000},
    maraOptions: {card},
  });

  mara.configure({sequenceNumber: 2, card: buildTestCard('mara')});
  await room.advance(WIFI_DIRECT_TIMEOUT_MS);

  expect(countWifiTransfers(room)).toBe(0);
});
