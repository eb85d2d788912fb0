import {RECENT_SIGHTING_MS} from '../../src/discovery/tuning';
import {ID_ROTATION_INTERVAL_MS} from '../../src/domain/limits';
import {MessageType} from '../../src/protocol/messages';
import {SUMMARY_HEADER_BYTES} from '../../src/protocol/summary';
import {buildSummary, buildTestCard, getSecretKey} from '../protocol/fixtures';
import {createRoom, DISCOVERY_MS, startPair} from './support/room';
import {
  buildHello,
  createScriptedPeer,
  createServingScript,
  listMessages,
} from './support/scriptedPeer';

const {ROTATION_REQUEST, SUMMARY, SUMMARY_REQUEST} = MessageType;

const firstSummary = buildSummary('mara');
const rotatedSummary = buildSummary('mara', {rotation: 1});
const editedCard = buildTestCard('mara', {interests: ['film']});

function getHeader({bytes}) {
  return bytes.slice(0, SUMMARY_HEADER_BYTES);
}

/** Returns a room in which `alex` lists `firstSummary`, whose beacon has just stopped. */
async function startWithSilentPeer() {
  const room = createRoom();
  const advertiser = createScriptedPeer(room);
  advertiser.advertise(
    firstSummary.ephemeralId,
    createServingScript(firstSummary),
  );
  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);
  advertiser.radio.stopAdvertising();
  return {room, alex};
}

/** Advertises `summary`, offers `header` for it, and resolves the request types of the first link. */
async function advertiseWithHeader(room, summary, header = getHeader(summary)) {
  const advertiser = createScriptedPeer(room);
  advertiser.advertise(
    summary.ephemeralId,
    createServingScript(summary, {
      [ROTATION_REQUEST]: () => [{type: SUMMARY, bytes: header}],
    }),
  );
  await room.advance(DISCOVERY_MS);
  return advertiser.incomingLinks[0].messages
    .map(message => message.type)
    .filter(type => type === ROTATION_REQUEST || type === SUMMARY_REQUEST);
}

/** Resolves the byte count of each SUMMARY with which `phone` answers a request of `type`. */
async function requestByteCounts(room, phone, type, ephemeralId) {
  const link = await createScriptedPeer(room).connectTo(phone, {
    greeting: [
      buildHello(buildSummary('visitor')),
      {type, ephemeralIds: [ephemeralId]},
    ],
  });
  await room.advance(1000);
  return listMessages(link, SUMMARY).map(({bytes}) => bytes.length);
}

describe('requesting', () => {
  test('a rotation is fetched with one request for its header', async () => {
    const {room, alex} = await startWithSilentPeer();

    const requestTypes = await advertiseWithHeader(room, rotatedSummary);

    expect(requestTypes).toEqual([ROTATION_REQUEST]);
    expect(alex.findPeer('mara').card.ephemeralId).toBe(
      rotatedSummary.ephemeralId,
    );
  });

  test('a header of an unknown key is followed by a request for the whole summary', async () => {
    const {room, alex} = await startWithSilentPeer();

    const requestTypes = await advertiseWithHeader(room, buildSummary('noor'));

    expect(requestTypes).toEqual([ROTATION_REQUEST, SUMMARY_REQUEST]);
    expect(alex.listUsernames()).toContain('noor');
  });

  test.each([
    ['a higher', 2],
    ['the same', 1],
  ])(
    'the held card is not reused for a changed card with %s sequence number',
    async (_, sequenceNumber) => {
      const {room, alex} = await startWithSilentPeer();

      await advertiseWithHeader(
        room,
        buildSummary('mara', {card: editedCard, sequenceNumber, rotation: 1}),
      );

      expect(alex.findPeer('mara').card.interests).toEqual(['film']);
    },
  );

  test('a header with an altered signature never moves a peer to the new ID', async () => {
    const {room, alex} = await startWithSilentPeer();
    const bytes = rotatedSummary.bytes.slice();
    bytes[0] ^= 1;

    await advertiseWithHeader(room, {...rotatedSummary, bytes});

    expect(alex.findPeer('mara').card.ephemeralId).toBe(
      firstSummary.ephemeralId,
    );
  });

  test('a forged header of a held card causes the same requests as an unknown key', async () => {
    const {room} = await startWithSilentPeer();
    const header = getHeader(rotatedSummary).fill(0, 0, 1);

    const requestTypes = await advertiseWithHeader(
      room,
      rotatedSummary,
      header,
    );

    expect(requestTypes).toEqual([ROTATION_REQUEST, SUMMARY_REQUEST]);
  });

  test('a card that was no longer relayed when the new ID appeared does not complete a header', async () => {
    const {room} = await startWithSilentPeer();
    const noor = room.addPhone('noor');
    await room.advance(RECENT_SIGHTING_MS);
    noor.engine.configure(null);

    const requestTypes = await advertiseWithHeader(room, rotatedSummary);

    expect(requestTypes).toEqual([ROTATION_REQUEST, SUMMARY_REQUEST]);
  });

  test('a relayed header completes a card that has been silent since the new ID appeared', async () => {
    const {room, alex} = await startWithSilentPeer();
    createScriptedPeer(room).advertise(
      rotatedSummary.ephemeralId,
      createServingScript(rotatedSummary, {[SUMMARY_REQUEST]: () => []}),
    );
    await room.advance(RECENT_SIGHTING_MS);
    const relaySummary = buildSummary('relay');
    await createScriptedPeer(room).connectTo(
      alex,
      createServingScript(relaySummary, {
        [ROTATION_REQUEST]: () => [
          {type: SUMMARY, bytes: getHeader(rotatedSummary)},
        ],
      }),
    );
    await room.advance(DISCOVERY_MS);

    expect(alex.findPeer('mara').card.ephemeralId).toBe(
      rotatedSummary.ephemeralId,
    );
  });

  test('a phone with no silent peer requests the whole summary', async () => {
    const room = createRoom();
    room.addPhone('alex');

    const requestTypes = await advertiseWithHeader(room, rotatedSummary);

    expect(requestTypes).toEqual([SUMMARY_REQUEST]);
  });
});

describe('serving', () => {
  async function startRotatedPair() {
    const pair = await startPair({model: {sightingIntervalMs: 1000}});
    await pair.room.advance(ID_ROTATION_INTERVAL_MS + DISCOVERY_MS);
    return pair;
  }

  test.each([
    ['its own', 'mara'],
    ['a relayed', 'alex'],
  ])('a phone serves %s rotation as a header', async (_, responderName) => {
    const pair = await startRotatedPair();

    const byteCounts = await requestByteCounts(
      pair.room,
      pair[responderName],
      ROTATION_REQUEST,
      pair.mara.getEphemeralId(),
    );

    expect(byteCounts).toEqual([SUMMARY_HEADER_BYTES]);
  });

  test('a SUMMARY_REQUEST for a rotation is answered with the whole summary', async () => {
    const {room, mara} = await startRotatedPair();

    const [byteCount] = await requestByteCounts(
      room,
      mara,
      SUMMARY_REQUEST,
      mara.getEphemeralId(),
    );

    expect(byteCount).toBeGreaterThan(SUMMARY_HEADER_BYTES);
  });

  test('a header is not served under the previous ID', async () => {
    const {room, alex, mara} = await startRotatedPair();

    const byteCounts = await requestByteCounts(
      room,
      alex,
      ROTATION_REQUEST,
      mara.advertisedIds[0],
    );

    expect(byteCounts).toEqual([]);
  });

  describe.each([
    ['an edit', {card: editedCard, sequenceNumber: 2}],
    ['a profile switch', {secretKey: getSecretKey('mara_work')}],
  ])('after %s', (_, configuration) => {
    test.each([
      ['owner', 'mara'],
      ['relay', 'alex'],
    ])('the %s serves the whole summary', async (_role, responderName) => {
      const pair = await startRotatedPair();
      pair.mara.configure(configuration);
      await pair.room.advance(DISCOVERY_MS);

      const [byteCount] = await requestByteCounts(
        pair.room,
        pair[responderName],
        ROTATION_REQUEST,
        pair.mara.getEphemeralId(),
      );

      expect(byteCount).toBeGreaterThan(SUMMARY_HEADER_BYTES);
    });
  });
});
