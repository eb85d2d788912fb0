import {NEAREST_THUMBNAIL_COUNT} from '../../src/discovery/tuning';
import {encodeBase64, encodeUtf8} from '../../src/domain/bytes';
import {MessageType} from '../../src/protocol/messages';
import {
  buildJpeg,
  buildSummary,
  buildTestCard,
  buildThumb,
  getKeyPair,
} from '../protocol/fixtures';
import {
  createRoom,
  DISCOVERY_MS,
  OUT_OF_RANGE_POSITION,
  startPair,
} from './support/room';
import {createScriptedPeer, createServingScript} from './support/scriptedPeer';

const card = buildTestCard('mara', {thumb: buildThumb('mara')});

/** Adds a peer that announces the thumbnail `announcedBytes` and serves `servedBytes`. */
function addPeerWithThumbnail(
  room,
  name,
  {announcedBytes, servedBytes = announcedBytes, position},
) {
  const thumb = encodeBase64(announcedBytes);
  const summary = buildSummary(name, {card: buildTestCard(name, {thumb})});
  const {ephemeralId} = summary;
  const peer = createScriptedPeer(room, {position});
  peer.advertise(
    ephemeralId,
    createServingScript(summary, {
      [MessageType.THUMBNAIL_REQUEST]: ({ephemeralIds}) =>
        ephemeralIds.includes(ephemeralId)
          ? [{type: MessageType.THUMBNAIL, ephemeralId, bytes: servedBytes}]
          : [],
    }),
  );
  return peer;
}

/** Returns a room where `alex` lists the nearest peers and, behind them, `distant`. */
async function startRoomWithDistantPeer() {
  const room = createRoom();
  for (let index = 0; index < NEAREST_THUMBNAIL_COUNT; index += 1) {
    const summary = buildSummary(`person_${index}`);
    createScriptedPeer(room).advertise(
      summary.ephemeralId,
      createServingScript(summary),
    );
  }
  addPeerWithThumbnail(room, 'distant', {
    announcedBytes: buildJpeg('distant'),
    position: {x: 30, y: 0},
  });
  const alex = room.addPhone('alex');
  await room.advance(10000);
  return {room, alex};
}

test('a peer is listed before its thumbnail arrives', async () => {
  const {alex} = await startPair({
    model: {chunkDelayMs: 20},
    maraOptions: {card, mtu: 23},
  });

  const [firstReport] = alex.changes[0].updatedPeers;
  expect(firstReport.card.thumb).toBeNull();
  expect(firstReport.thumbnailHash).toMatch(/^[0-9a-f]{32}$/);
});

test('a new ID costs no second thumbnail transfer', async () => {
  const {room, alex, mara} = await startPair({maraOptions: {card}});
  room.traffic.length = 0;

  mara.configure({sequenceNumber: 2});
  await room.advance(DISCOVERY_MS);

  expect(alex.findPeer('mara')).toMatchObject({sequenceNumber: 2, card});
  expect(room.getSentBytes('gatt').includes('JFIF')).toBe(false);
});

test('a peer that returns gets its thumbnail from the cache', async () => {
  const {room, alex, mara} = await startPair({maraOptions: {card}});
  mara.radio.controls.setPosition(OUT_OF_RANGE_POSITION);
  await room.advance(61000);
  room.traffic.length = 0;

  mara.radio.controls.setPosition({x: 0, y: 0});
  await room.advance(DISCOVERY_MS);

  expect(alex.findPeer('mara').card.thumb).toBe(card.thumb);
  expect(room.getSentBytes('gatt').includes('JFIF')).toBe(false);
});

test.each([
  ['changed', buildThumb('new photo')],
  ['removed', null],
])('a %s photo replaces the previous one', async (_, thumb) => {
  const {room, alex, mara} = await startPair({maraOptions: {card}});

  mara.configure({sequenceNumber: 2, card: {...card, thumb}});
  await room.advance(DISCOVERY_MS);

  expect(alex.findPeer('mara').card.thumb).toBe(thumb);
});

test('a thumbnail arrives through a relay', async () => {
  const {room, mara} = await startPair({
    maraOptions: {card, position: {x: 20, y: 0}},
  });
  mara.radio.controls.setScanFailing(true);
  room.traffic.length = 0;

  const noor = room.addPhone('noor');
  await room.advance(DISCOVERY_MS);

  expect(noor.findPeer('mara').card.thumb).toBe(card.thumb);
  expect(room.getSentBytes('gatt', mara.radio).includes('JFIF')).toBe(false);
});

test('a prioritized thumbnail does not wait for idle time', async () => {
  const {room, alex} = await startRoomWithDistantPeer();
  const thumbBefore = alex.findPeer('distant').card.thumb;

  alex.engine.setThumbnailPriority([getKeyPair('distant').peerId]);
  await room.advance(1000);

  expect(thumbBefore).toBeNull();
  expect(alex.findPeer('distant').card.thumb).toBe(buildThumb('distant'));
});

test('the remaining thumbnails arrive when the engine is idle', async () => {
  const {room, alex} = await startRoomWithDistantPeer();

  await room.advance(30000);

  expect(alex.findPeer('distant').card.thumb).toBe(buildThumb('distant'));
});

test('a thumbnail that does not match its hash is dropped', async () => {
  const room = createRoom();
  addPeerWithThumbnail(room, 'mara', {
    announcedBytes: buildJpeg('one'),
    servedBytes: buildJpeg('two'),
  });

  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);

  expect(alex.findPeer('mara').card.thumb).toBeNull();
});

test('a signed thumbnail that is not a JPEG is dropped and not requested again', async () => {
  const room = createRoom();
  const mara = addPeerWithThumbnail(room, 'mara', {
    announcedBytes: encodeUtf8('<svg/>'),
  });

  const alex = room.addPhone('alex');
  await room.advance(120000);

  expect(alex.findPeer('mara').card.thumb).toBeNull();
  expect(mara.incomingLinks).toHaveLength(1);
});

test('a cached thumbnail is not attached to another key that announces its hash', async () => {
  const {room, alex} = await startPair({maraOptions: {card}});
  const summary = buildSummary('impostor', {
    card: {...card, username: 'impostor'},
  });

  createScriptedPeer(room).advertise(
    summary.ephemeralId,
    createServingScript(summary),
  );
  await room.advance(DISCOVERY_MS);

  expect(alex.findPeer('impostor').card.thumb).toBeNull();
});
