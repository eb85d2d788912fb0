import {
  BUZZ_TIMEOUT_MS,
  ID_ROTATION_INTERVAL_MS,
} from '../../src/domain/limits';
import {MessageType} from '../../src/protocol/messages';
import {
  buildSummary,
  buildTestCard,
  getKeyPair,
  getSecretKey,
} from '../protocol/fixtures';
import {
  createRoom,
  DISCOVERY_MS,
  OUT_OF_RANGE_POSITION,
  startPair,
} from './support/room';
import {createScriptedPeer, createServingScript} from './support/scriptedPeer';

/**
 * Makes the outgoing connections of `phone` deliver the chunks of their first `delayMs` just before
 * `open` resolves, as the phone's radio does when a notification overtakes its write response.
 */
function delayOpenResponse(phone, delayMs) {
  const {connect} = phone.radio;

  function wrapOpen(connection) {
    const {open} = connection;
    connection.open = async ({onChunk, onClose}) => {
      const earlyChunks = [];
      let handleChunk = chunk => earlyChunks.push(chunk);
      await open({onChunk: chunk => handleChunk(chunk), onClose});
      await new Promise(resolve => phone.clock.setTimeout(resolve, delayMs));
      handleChunk = onChunk;
      earlyChunks.forEach(chunk => onChunk(chunk));
    };
    return connection;
  }

  phone.radio.connect = (handle, timeoutMs) => {
    const {promise, cancel} = connect(handle, timeoutMs);
    return {promise: promise.then(wrapOpen), cancel};
  };
}

/** Returns `alex`, who lists a scripted `mara` that answers a BUZZ with `buzzReplies`. */
async function startWithScriptedRecipient(buzzReplies) {
  const room = createRoom();
  const summary = buildSummary('mara');
  const script = createServingScript(summary);
  createScriptedPeer(room).advertise(summary.ephemeralId, {
    ...script,
    respond: message =>
      message.type === MessageType.BUZZ ? buzzReplies : script.respond(message),
  });
  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);
  return {room, alex};
}

test('a buzz is delivered with its sender and acknowledged', async () => {
  const {room, alex, mara} = await startPair();

  const buzz = alex.startBuzz('mara', 'Coffee?');
  await room.advance(1000);

  expect(buzz.status).toBe('delivered');
  expect(mara.buzzes).toMatchObject([
    {
      text: 'Coffee?',
      person: {peerId: getKeyPair('alex').peerId, card: {username: 'alex'}},
    },
  ]);
});

test('the text does not cross the medium in clear', async () => {
  const {room, alex} = await startPair();

  alex.startBuzz('mara', 'Coffee?');
  await room.advance(1000);

  expect(room.getSentBytes('gatt').includes('Coffee')).toBe(false);
});

test('the sender tag survives a profile switch', async () => {
  const {room, alex, mara} = await startPair();
  alex.startBuzz('mara');
  await room.advance(1000);

  alex.configure({
    secretKey: getSecretKey('work'),
    card: buildTestCard('work'),
  });
  alex.startBuzz('mara');
  await room.advance(1000);

  const [first, second] = mara.buzzes;
  expect(second.person.peerId).not.toBe(first.person.peerId);
  expect(second.senderTag).toBe(first.senderTag);
});

test('a pending buzz is not sent under another profile', async () => {
  const {room, alex, mara} = await startPair();

  const buzz = alex.startBuzz('mara');
  alex.configure({
    secretKey: getSecretKey('work'),
    card: buildTestCard('work'),
  });
  await room.advance(BUZZ_TIMEOUT_MS);

  expect(buzz.status).toBe('not_connected');
  expect(mara.buzzes).toEqual([]);
});

test('a buzz to a peer that has left is not connected', async () => {
  const {room, alex, mara} = await startPair();
  mara.radio.controls.setPosition(OUT_OF_RANGE_POSITION);

  const buzz = alex.startBuzz('mara');
  await room.advance(BUZZ_TIMEOUT_MS);

  expect(buzz.status).toBe('not_connected');
});

test('a buzz to an unknown peer is not connected', async () => {
  const alex = createRoom().addPhone('alex');

  const status = await alex.engine.sendBuzz({peerId: 'unknown', text: 'Hi'});

  expect(status).toBe('not_connected');
});

test('stopping the engine settles a pending buzz', async () => {
  const {room, alex} = await startPair();

  const buzz = alex.startBuzz('mara');
  alex.engine.configure(null);
  await room.advance(0);

  expect(buzz.status).toBe('not_connected');
});

test('a buzz without acknowledgement fails at 10 s and not before', async () => {
  const {room, alex} = await startWithScriptedRecipient([]);

  const buzz = alex.startBuzz('mara');
  await room.advance(BUZZ_TIMEOUT_MS - 1);
  const earlyStatus = buzz.status;
  await room.advance(1);

  expect([earlyStatus, buzz.status]).toEqual([null, 'unacknowledged']);
});

test('a forged acknowledgement does not count', async () => {
  const forgedAck = {type: MessageType.BUZZ_ACK, bytes: new Uint8Array(56)};
  const {room, alex} = await startWithScriptedRecipient([forgedAck]);

  const buzz = alex.startBuzz('mara');
  await room.advance(BUZZ_TIMEOUT_MS);

  expect(buzz.status).toBe('unacknowledged');
});

test('a buzz whose acknowledgement is lost is repeated, and arrives once', async () => {
  const {room, alex, mara} = await startPair();
  const buzz = alex.startBuzz('mara');
  while (mara.buzzes.length === 0) {
    await room.advance(1);
  }

  mara.radio.controls.dropConnections();
  await room.advance(BUZZ_TIMEOUT_MS);

  expect(buzz.status).toBe('delivered');
  expect(mara.buzzes).toHaveLength(1);
});

test.each([-130, -80, -20, 20])(
  'a buzz sent %i ms from the rotation of both IDs gives one row and one delivery',
  async offsetMs => {
    const {room, alex, mara} = await startPair({
      model: {sightingIntervalMs: 5000},
    });
    await room.advance(ID_ROTATION_INTERVAL_MS - DISCOVERY_MS + offsetMs);

    const buzz = alex.startBuzz('mara');
    await room.advance(BUZZ_TIMEOUT_MS);

    expect(buzz.status).toBe('delivered');
    expect(mara.buzzes).toHaveLength(1);
    expect([alex.listUsernames(), mara.listUsernames()]).toEqual([
      ['mara'],
      ['alex'],
    ]);
  },
);

test('a buzz cancels a pending connect', async () => {
  const {room, alex} = await startPair();
  const vanishingPeer = createScriptedPeer(room);
  vanishingPeer.advertise('00000001');
  await room.advance(110);
  vanishingPeer.radio.stopAdvertising();
  await room.advance(500);

  const buzz = alex.startBuzz('mara');
  await room.advance(500);

  expect(buzz.status).toBe('delivered');
});

test('a burst of 50 buzzes is acknowledged whole', async () => {
  const {room, alex} = await startPair();

  const buzzes = Array.from({length: 50}, () => alex.startBuzz('mara'));
  await room.advance(BUZZ_TIMEOUT_MS);

  expect(buzzes.filter(buzz => buzz.status === 'delivered')).toHaveLength(50);
});

test("a buzz is delivered when the recipient's HELLO arrives before the link opens", async () => {
  const {room, alex} = await startPair();
  // Caches the shared secret, so that the next buzz is sealed without a delay.
  alex.startBuzz('mara');
  await room.advance(1000);
  delayOpenResponse(alex, 20);

  const buzz = alex.startBuzz('mara');
  await room.advance(BUZZ_TIMEOUT_MS);

  expect(buzz.status).toBe('delivered');
});
