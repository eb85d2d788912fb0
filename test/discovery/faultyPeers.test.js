import {
  LINK_IDLE_TIMEOUT_MS,
  LINK_LIFETIME_MS,
  MAX_INCOMING_SESSION_COUNT,
} from '../../src/discovery/tuning';
import {
  MAX_BUZZES_PER_CONNECTION,
  MAX_REQUESTS_PER_CONNECTION,
} from '../../src/protocol/limits';
import {MessageType} from '../../src/protocol/messages';
import {buildSummary, buildTestCard, replaceText} from '../protocol/fixtures';
import {createRoom, DISCOVERY_MS} from './support/room';
import {
  buildBuzz,
  buildHello,
  createScriptedPeer,
  createServingScript,
} from './support/scriptedPeer';

const maraSummary = buildSummary('mara');
const hello = buildHello(maraSummary);
const DISTANT_POSITION = {x: 20, y: 0};

function startAlone() {
  const room = createRoom();
  return {room, alex: room.addPhone('alex')};
}

/** Adds a weak peer that never connects by itself, so the phone under test must reach it. */
function addDistantPeer(room) {
  const summary = buildSummary('noor');
  createScriptedPeer(room, {position: DISTANT_POSITION}).advertise(
    summary.ephemeralId,
    createServingScript(summary),
  );
}

describe('invalid summaries', () => {
  test('a card with an altered field is dropped', async () => {
    const {room, alex} = startAlone();
    const bytes = replaceText(maraSummary.bytes, '"v":"mara"', '"v":"evil"');

    createScriptedPeer(room).advertise(
      maraSummary.ephemeralId,
      createServingScript({...maraSummary, bytes}),
    );
    await room.advance(30000);

    expect(alex.listPeers()).toEqual([]);
    expect(alex.verificationCount).toBe(1);
  });

  test("a summary that claims another's ID is dropped", async () => {
    const {room, alex} = startAlone();
    const {ephemeralId} = maraSummary;

    createScriptedPeer(room).advertise(
      ephemeralId,
      createServingScript({...buildSummary('impostor'), ephemeralId}),
    );
    await room.advance(DISCOVERY_MS);

    expect(alex.listPeers()).toEqual([]);
  });

  test("a replay of the phone's own summary is not listed", async () => {
    const {room, alex} = startAlone();
    const ownSummary = buildSummary('alex');

    createScriptedPeer(room).advertise(
      ownSummary.ephemeralId,
      createServingScript(ownSummary),
    );
    await room.advance(DISCOVERY_MS);

    expect(alex.listPeers()).toEqual([]);
  });

  describe('an older summary replayed', () => {
    async function startWithNewerCard() {
      const {room, alex} = startAlone();
      const card = buildTestCard('mara', {fields: []});
      const summary = buildSummary('mara', {
        card,
        sequenceNumber: 2,
        rotation: 1,
      });
      const mara = createScriptedPeer(room);
      mara.advertise(summary.ephemeralId, createServingScript(summary));
      await room.advance(DISCOVERY_MS);
      return {room, alex, mara};
    }

    function replayOlderSummary(room) {
      createScriptedPeer(room).advertise(
        maraSummary.ephemeralId,
        createServingScript(maraSummary),
      );
      return room.advance(10000);
    }

    test('does not bring a hidden field back', async () => {
      const {room, alex} = await startWithNewerCard();

      await replayOlderSummary(room);

      const reportedPeers = alex.changes.flatMap(change => change.updatedPeers);
      expect(reportedPeers.flatMap(peer => peer.card.fields)).toEqual([]);
    });

    test('is dropped after the person has left', async () => {
      const {room, alex, mara} = await startWithNewerCard();
      mara.radio.stopAdvertising();
      await room.advance(61000);

      await replayOlderSummary(room);

      expect(alex.listPeers()).toEqual([]);
    });
  });
});

describe('invalid messages', () => {
  const emptyRequest = {type: MessageType.SUMMARY_REQUEST, ephemeralIds: []};

  test.each([
    [
      'announces a huge length',
      [hello, Uint8Array.of(MessageType.SUMMARY, 0xff, 0xff)],
    ],
    ['sends an unknown type', [hello, Uint8Array.of(0x7f, 0, 0)]],
    ['skips its HELLO', [emptyRequest]],
    ['repeats its HELLO', [hello, hello]],
    [
      'answers with the wrong type',
      [hello, {type: MessageType.WIFI_DIRECT_READY}],
    ],
    [
      'exceeds the request limit',
      [hello, ...Array(MAX_REQUESTS_PER_CONNECTION + 1).fill(emptyRequest)],
    ],
  ])('a peer that %s is disconnected at once', async (_, greeting) => {
    const {room, alex} = startAlone();

    const link = await createScriptedPeer(room).connectTo(alex, {greeting});
    await room.advance(500);

    expect(link.isClosed).toBe(true);
  });

  test('a peer that exceeds the buzz limit of a connection is disconnected', async () => {
    const {room, alex} = startAlone();
    await room.advance(0);
    const buzz = buildBuzz({
      summary: maraSummary,
      senderName: 'mara',
      recipientName: 'alex',
      recipientId: alex.getEphemeralId(),
    });

    const link = await createScriptedPeer(room).connectTo(alex, {
      greeting: [hello, ...Array(MAX_BUZZES_PER_CONNECTION + 1).fill(buzz)],
    });
    await room.advance(500);

    expect(link.isClosed).toBe(true);
  });

  test('a beacon with no ID that never speaks the protocol is tried once a minute', async () => {
    const {room, alex} = startAlone();
    const stranger = createScriptedPeer(room);
    stranger.radio.controls.setBeaconVisibility('no_id');

    stranger.advertise('00000001');
    await room.advance(120000);

    expect(alex.connectTimesMs).toHaveLength(2);
  });
});

describe('stalls and floods', () => {
  test('a silent peer is disconnected after the idle timeout', async () => {
    const {room, alex} = startAlone();

    const link = await createScriptedPeer(room).connectTo(alex);
    await room.advance(LINK_IDLE_TIMEOUT_MS + 100);

    expect(link.isClosed).toBe(true);
  });

  test('a peer that sends one byte a second is disconnected at the lifetime of a link', async () => {
    const {room, alex} = startAlone();
    const link = await createScriptedPeer(room).connectTo(alex, {
      greeting: [hello, Uint8Array.of(MessageType.SUMMARY, 0x10, 0)],
    });

    for (let elapsedMs = 0; elapsedMs <= LINK_LIFETIME_MS; elapsedMs += 1000) {
      link.send(Uint8Array.of(0));
      await room.advance(1000);
    }

    expect(link.isClosed).toBe(true);
  });

  test('strong peers that stall do not starve a weak one', async () => {
    const {room, alex} = startAlone();
    for (let index = 0; index < 4; index += 1) {
      createScriptedPeer(room).advertise(`0000000${index}`);
    }

    addDistantPeer(room);
    await room.advance(15000);

    expect(alex.listUsernames()).toEqual(['noor']);
  });

  test.each([
    ['a request that names it', hello],
    ['a session under its ID', buildHello(buildSummary('noor'))],
  ])('a peer is reached while another stalls %s', async (_, stallerHello) => {
    const {room, alex} = startAlone();
    // The first connections to noor fail, which leaves its ID unresolved for the staller.
    const noor = createScriptedPeer(room);
    noor.advertise(buildSummary('noor').ephemeralId, {
      greeting: [Uint8Array.of(0x7f, 0, 0)],
    });
    await room.advance(500);
    await createScriptedPeer(room).connectTo(alex, {greeting: [stallerHello]});

    noor.radio.stopAdvertising();
    addDistantPeer(room);
    await room.advance(DISCOVERY_MS);

    expect(alex.listUsernames()).toEqual(['noor']);
  });

  test('incoming connections beyond the limit are closed', async () => {
    const {room, alex} = startAlone();
    const peer = createScriptedPeer(room);

    for (let index = 0; index < MAX_INCOMING_SESSION_COUNT + 2; index += 1) {
      await peer.connectTo(alex);
    }
    await room.advance(100);

    expect(alex.radio.controls.getConnectionCount()).toBe(
      MAX_INCOMING_SESSION_COUNT,
    );
  });

  test('a strong flood of IDs does not starve a weak peer', async () => {
    const {room, alex} = startAlone();
    const flooder = createScriptedPeer(room);

    for (let index = 0; index < 200; index += 1) {
      if (index === 20) {
        addDistantPeer(room);
      }
      flooder.advertise(index.toString(16).padStart(8, '0'));
      await room.advance(110);
    }

    expect(alex.listUsernames()).toEqual(['noor']);
  });
});
