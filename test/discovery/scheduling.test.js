import {
  BACKGROUND_BATCH_INTERVAL_MS,
  MAX_OUTGOING_SESSION_COUNT,
  SCHEDULER_POLL_INTERVAL_MS,
} from '../../src/discovery/tuning';
import {ScanMode} from '../../src/domain/radio';
import {MessageType} from '../../src/protocol/messages';
import {buildSummary} from '../protocol/fixtures';
import {createRoom, DISCOVERY_MS} from './support/room';
import {
  buildHello,
  createScriptedPeer,
  createServingScript,
  listMessages,
} from './support/scriptedPeer';

function addServingPeer(room, name, position) {
  const summary = buildSummary(name);
  createScriptedPeer(room, {position}).advertise(
    summary.ephemeralId,
    createServingScript(summary),
  );
}

function getGapsMs(timesMs) {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
}

test('the strongest beacon is connected to first', async () => {
  const room = createRoom();
  addServingPeer(room, 'far_one', {x: 30, y: 0});
  addServingPeer(room, 'near_one', {x: 1, y: 0});
  addServingPeer(room, 'medium_one', {x: 6, y: 0});

  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);

  const usernames = alex.listPeers().map(peer => peer.card.username);
  expect(usernames).toEqual(['near_one', 'medium_one', 'far_one']);
});

test('at most three outgoing links are open', async () => {
  const room = createRoom();
  for (let index = 0; index < 5; index += 1) {
    createScriptedPeer(room).advertise(`0000000${index}`);
  }

  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);

  expect(alex.radio.controls.getConnectionCount()).toBe(
    MAX_OUTGOING_SESSION_COUNT,
  );
});

test('the backoff doubles from 0.25 s to 8 s, then becomes a cooldown', async () => {
  const connectDelayMs = 250;
  const room = createRoom({
    connectDelayMs,
    connectFailureProbability: 1,
    sightingIntervalMs: 100,
  });
  addServingPeer(room, 'mara');

  const alex = room.addPhone('alex');
  await room.advance(100000);

  const backoffsMs = getGapsMs(alex.connectTimesMs).map(
    gapMs => gapMs - connectDelayMs - (gapMs % SCHEDULER_POLL_INTERVAL_MS),
  );
  expect(backoffsMs).toEqual([250, 500, 1000, 2000, 4000, 8000, 8000, 60000]);
});

test('a beacon that has gone silent is tried once', async () => {
  const room = createRoom();
  const peer = createScriptedPeer(room);
  peer.advertise('00000001');
  const alex = room.addPhone('alex');
  await room.advance(110);

  peer.radio.stopAdvertising();
  await room.advance(120000);

  expect(alex.connectTimesMs).toHaveLength(1);
});

test('an idle engine holds only the rotation timer', async () => {
  const room = createRoom();
  const peer = createScriptedPeer(room);
  peer.advertise('00000001');
  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);

  peer.radio.stopAdvertising();
  await room.advance(70000);

  expect(alex.clock.getTimerCount()).toBe(1);
});

test('in the background, arrivals wait for the next batch', async () => {
  const room = createRoom();
  addServingPeer(room, 'mara');
  const alex = room.addPhone('alex', {scanMode: ScanMode.BACKGROUND});
  await room.advance(8000);

  addServingPeer(room, 'noor');
  await room.advance(4000);
  addServingPeer(room, 'ines');
  await room.advance(4000);
  const usernamesBetweenBatches = alex.listUsernames();
  await room.advance(BACKGROUND_BATCH_INTERVAL_MS - 14000);

  expect(usernamesBetweenBatches).toEqual(['mara']);
  expect(alex.listUsernames()).toEqual(['ines', 'mara', 'noor']);
});

test('returning to the foreground does not wait for the next batch', async () => {
  const room = createRoom();
  addServingPeer(room, 'mara');
  const alex = room.addPhone('alex', {scanMode: ScanMode.BACKGROUND});
  await room.advance(8000);
  addServingPeer(room, 'noor');
  await room.advance(1000);

  alex.configure({scanMode: ScanMode.FOREGROUND});
  await room.advance(1000);

  expect(alex.listUsernames()).toEqual(['mara', 'noor']);
});

test('a phone whose timers run only once a second lists a peer and receives its buzz', async () => {
  const room = createRoom();
  const alex = room.addPhone('alex', {
    scanMode: ScanMode.BACKGROUND,
    tickMs: 1000,
  });
  const mara = room.addPhone('mara');
  await room.advance(10000);

  const buzz = mara.startBuzz('alex');
  await room.advance(3000);

  expect(alex.listUsernames()).toEqual(['mara']);
  expect(buzz.status).toBe('delivered');
});

test('a listed peer is asked for the card of a phone that keeps failing', async () => {
  const room = createRoom();
  const [relay, unreachable] = ['relay', 'mara'].map(name =>
    buildSummary(name),
  );
  createScriptedPeer(room).advertise(
    relay.ephemeralId,
    createServingScript(relay, {
      [MessageType.SUMMARY_REQUEST]: ({ephemeralIds}) =>
        [relay, unreachable]
          .filter(summary => ephemeralIds.includes(summary.ephemeralId))
          .map(({bytes}) => ({type: MessageType.SUMMARY, bytes})),
    }),
  );
  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);

  createScriptedPeer(room).advertise(unreachable.ephemeralId);
  await room.advance(20000);

  expect(alex.listUsernames()).toEqual(['mara', 'relay']);
});

test('a buzz uses a link that only waits for the other side to finish', async () => {
  const room = createRoom();
  const summary = buildSummary('mara');
  const mara = createScriptedPeer(room);
  mara.advertise(summary.ephemeralId, {
    ...createServingScript(summary),
    greeting: [buildHello(summary)],
  });
  const alex = room.addPhone('alex');
  await room.advance(1000);

  alex.startBuzz('mara');
  await room.advance(100);

  expect(listMessages(mara.incomingLinks[0], MessageType.BUZZ)).toHaveLength(1);
});
