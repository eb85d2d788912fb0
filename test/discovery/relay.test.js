import {SLOW_LINK_SUMMARY_COUNT} from '../../src/discovery/tuning';
import {MAX_SUMMARIES_PER_RESPONSE} from '../../src/protocol/limits';
import {MessageType} from '../../src/protocol/messages';
import {buildSummary, buildTestCard, replaceText} from '../protocol/fixtures';
import {
  createRoom,
  DISCOVERY_MS,
  OUT_OF_RANGE_POSITION,
  startPair,
} from './support/room';
import {
  buildHello,
  createScriptedPeer,
  createServingScript,
  listMessages,
} from './support/scriptedPeer';

const relaySummary = buildSummary('relay');
const maraSummary = buildSummary('mara');

/** Advertises the ID of `summary` from a radio that never answers, so only a relay can list it. */
function addSilentAdvertiser(room, summary) {
  createScriptedPeer(room, {position: {x: 10, y: 0}}).advertise(
    summary.ephemeralId,
  );
}

/** Adds a relay that answers each request with its own summary, then `getRelayedBytes(ids)`. */
function addRelay(room, getRelayedBytes) {
  const script = createServingScript(relaySummary, {
    [MessageType.SUMMARY_REQUEST]: ({ephemeralIds}) =>
      [
        ...(ephemeralIds.includes(relaySummary.ephemeralId)
          ? [relaySummary.bytes]
          : []),
        ...getRelayedBytes(ephemeralIds),
      ].map(bytes => ({type: MessageType.SUMMARY, bytes})),
  });
  createScriptedPeer(room).advertise(relaySummary.ephemeralId, script);
}

function selectRequested(summaries) {
  return ids =>
    summaries
      .filter(summary => ids.includes(summary.ephemeralId))
      .map(summary => summary.bytes);
}

/** Resolves the SUMMARY messages with which `phone` answers a request for `ephemeralIds`. */
async function requestSummaries(room, phone, ephemeralIds, mtu) {
  const link = await createScriptedPeer(room, {mtu}).connectTo(phone, {
    greeting: [
      buildHello(buildSummary('visitor')),
      {type: MessageType.SUMMARY_REQUEST, ephemeralIds},
    ],
  });
  await room.advance(1000);
  return listMessages(link, MessageType.SUMMARY);
}

describe('requesting', () => {
  test('a relayed summary lists a peer whose beacon is heard', async () => {
    const room = createRoom();
    addSilentAdvertiser(room, maraSummary);
    addRelay(room, selectRequested([maraSummary]));

    const alex = room.addPhone('alex');
    await room.advance(DISCOVERY_MS);

    expect(alex.listUsernames()).toEqual(['mara', 'relay']);
  });

  test('relay does not extend the range', async () => {
    const room = createRoom();
    const [alex, mara] = ['alex', 'mara', 'noor'].map((name, index) =>
      room.addPhone(name, {position: {x: 40 * index, y: 0}}),
    );

    await room.advance(10000);

    expect(mara.listUsernames()).toEqual(['alex', 'noor']);
    expect(alex.listUsernames()).toEqual(['mara']);
  });

  test('a pushed summary whose beacon is not heard is never listed', async () => {
    const room = createRoom();
    addRelay(room, () => [maraSummary.bytes]);

    const alex = room.addPhone('alex');
    await room.advance(10000);

    expect(alex.findPeer('mara')).toBeUndefined();
  });

  test('a relayed summary with an altered field is never listed', async () => {
    const room = createRoom();
    const bytes = replaceText(maraSummary.bytes, '"v":"mara"', '"v":"evil"');
    addSilentAdvertiser(room, maraSummary);
    addRelay(room, selectRequested([{...maraSummary, bytes}]));

    const alex = room.addPhone('alex');
    await room.advance(10000);

    expect(alex.listUsernames()).toEqual(['relay']);
  });

  test('summaries are verified strongest signal first', async () => {
    const room = createRoom();
    const summaries = ['far_one', 'near_one'].map(name => buildSummary(name));
    [30, 5].forEach((x, index) =>
      createScriptedPeer(room, {position: {x, y: 0}}).advertise(
        summaries[index].ephemeralId,
      ),
    );
    addRelay(room, selectRequested(summaries));

    const alex = room.addPhone('alex');
    await room.advance(DISCOVERY_MS);

    const usernames = alex.listPeers().map(peer => peer.card.username);
    expect(usernames).toEqual(['relay', 'near_one', 'far_one']);
  });
});

describe('serving', () => {
  test("a listed peer's summary is served", async () => {
    const {room, alex, mara} = await startPair();

    const messages = await requestSummaries(room, alex, [
      mara.getEphemeralId(),
    ]);

    expect(messages).toHaveLength(1);
  });

  test('a card is never served under a newer ID than its own', async () => {
    const room = createRoom();
    const mara = createScriptedPeer(room);
    mara.advertise(maraSummary.ephemeralId, createServingScript(maraSummary));
    const alex = room.addPhone('alex');
    await room.advance(DISCOVERY_MS);
    const newId = buildSummary('mara', {rotation: 1}).ephemeralId;
    mara.advertise(newId);
    await room.advance(1000);

    const messages = await requestSummaries(room, alex, [newId]);

    expect(messages).toEqual([]);
  });

  test('a replaced card is no longer served', async () => {
    const {room, alex, mara} = await startPair();
    const previousId = mara.getEphemeralId();
    mara.configure({
      sequenceNumber: 2,
      card: buildTestCard('mara', {fields: []}),
    });
    await room.advance(DISCOVERY_MS);

    const messages = await requestSummaries(room, alex, [previousId]);

    expect(messages).toEqual([]);
  });

  test('the card of a peer that has left is no longer served', async () => {
    const {room, alex, mara} = await startPair();
    mara.radio.controls.setPosition(OUT_OF_RANGE_POSITION);
    await room.advance(20000);

    const messages = await requestSummaries(room, alex, [
      mara.getEphemeralId(),
    ]);

    expect(messages).toEqual([]);
  });

  test.each([
    [MAX_SUMMARIES_PER_RESPONSE, 185],
    [SLOW_LINK_SUMMARY_COUNT, 23],
  ])(
    'a response holds at most %i summaries at MTU %i',
    async (maxCount, mtu) => {
      const room = createRoom();
      const summaries = Array.from({length: maxCount + 1}, (_, index) =>
        buildSummary(`person_${index}`),
      );
      summaries.forEach(summary => addSilentAdvertiser(room, summary));
      addRelay(room, ids => selectRequested(summaries)(ids).slice(0, 20));
      const alex = room.addPhone('alex');
      await room.advance(DISCOVERY_MS);

      const messages = await requestSummaries(
        room,
        alex,
        summaries.map(summary => summary.ephemeralId),
        mtu,
      );

      expect(alex.listPeers()).toHaveLength(summaries.length + 1);
      expect(messages).toHaveLength(maxCount);
    },
  );
});

describe('two keys that claim one ID', () => {
  // A search over nonces found this pair, whose IDs are equal.
  const genuine = buildSummary('mara', {rotation: 77930});
  const colliding = buildSummary('impostor', {rotation: 46647});

  test('the advertiser replaces a relayed claim', async () => {
    const room = createRoom();
    const mara = createScriptedPeer(room, {position: {x: 10, y: 0}});
    mara.advertise(genuine.ephemeralId);
    addRelay(room, selectRequested([colliding]));
    const alex = room.addPhone('alex');
    await room.advance(10000);
    const usernamesBefore = alex.listUsernames();

    mara.advertise(genuine.ephemeralId, createServingScript(genuine));
    await mara.connectTo(alex, createServingScript(genuine));
    await room.advance(DISCOVERY_MS);

    expect(usernamesBefore).toEqual(['impostor', 'relay']);
    expect(alex.listUsernames()).toEqual(['mara', 'relay']);
  });

  test('an incoming claim does not replace the advertiser', async () => {
    const room = createRoom();
    createScriptedPeer(room).advertise(
      genuine.ephemeralId,
      createServingScript(genuine),
    );
    const alex = room.addPhone('alex');
    await room.advance(DISCOVERY_MS);

    await createScriptedPeer(room).connectTo(
      alex,
      createServingScript(colliding),
    );
    await room.advance(DISCOVERY_MS);

    expect(alex.listUsernames()).toEqual(['mara']);
  });
});
