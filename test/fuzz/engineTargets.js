import assert from 'node:assert/strict';
import {concatBytes} from '@noble/hashes/utils.js';
import {LINK_LIFETIME_MS, RECENT_SIGHTING_MS} from '../../src/discovery/tuning';
import {encodeBase64} from '../../src/domain/bytes';
import {SECOND_MS} from '../../src/domain/limits';
import {encodeFrame} from '../../src/protocol/framing';
import {SIGNATURE_BYTES} from '../../src/protocol/limits';
import {MessageType} from '../../src/protocol/messages';
import {
  signSummaryBody,
  SUMMARY_HEADER_BYTES,
} from '../../src/protocol/summary';
import {generateGroupCredentials} from '../../src/protocol/wifiDirectOffer';
import {createRoom} from '../discovery/support/room';
import {
  buildBuzz,
  buildHello,
  createScriptedPeer,
  createServingScript,
} from '../discovery/support/scriptedPeer';
import {
  buildJpeg,
  buildLargeCard,
  buildSummary,
  buildTestCard,
  getKeyPair,
} from '../protocol/fixtures';
import {
  assertUnaltered,
  assertValidBuzzText,
  assertValidCard,
} from './invariants';
import {mutateBytes, mutateJson, pickIndex, pickItem} from './mutators';
import {WIRE_BUZZ, WIRE_CARD} from './samples';

const SENDER_COUNT = 100;
const PHONE_NAME = 'alex';
const SUMMARY_REQUEST_TYPES = [
  MessageType.SUMMARY_REQUEST,
  MessageType.ROTATION_REQUEST,
];

/** Returns the signed summary of a random sender under a new ID, with the sender's `name`. */
function buildSender(random, thumb = null) {
  const name = `sender_${pickIndex(random, SENDER_COUNT)}`;
  const card = buildTestCard(name, {thumb});
  return {
    ...buildSummary(name, {card, rotation: pickIndex(random, 2 ** 32)}),
    name,
  };
}

/** Returns `sender` with a mutated card under a valid signature. */
function signMutatedCard(sender, random) {
  const body = concatBytes(
    sender.bytes.subarray(SIGNATURE_BYTES, SUMMARY_HEADER_BYTES),
    mutateJson({...WIRE_CARD, eid: sender.ephemeralId}, random),
  );
  return {
    ...sender,
    bytes: signSummaryBody(body, getKeyPair(sender.name).secretKey),
  };
}

/**
 * Returns targets that send mutated input to one long-lived engine. They sign and encrypt with
 * their own keys, so the input reaches the code behind those checks.
 */
export function createEngineTargets() {
  const room = createRoom();
  const phone = room.addPhone(PHONE_NAME, {card: buildLargeCard(PHONE_NAME)});
  const visitor = createScriptedPeer(room);
  const bystander = createScriptedPeer(room);

  /** Runs `script` until the engine closes the link. Resolves what the engine reported meanwhile. */
  async function runScript(script) {
    const link = await visitor.connectTo(phone, script);
    for (let elapsedMs = 0; !link.isClosed; elapsedMs += SECOND_MS) {
      assert.ok(
        elapsedMs <= 3 * LINK_LIFETIME_MS,
        'The engine kept a link open',
      );
      await room.advance(SECOND_MS);
    }
    const peers = phone.changes
      .splice(0)
      .flatMap(change => change.updatedPeers);
    const buzzes = phone.buzzes.splice(0);
    [...peers, ...buzzes.map(buzz => buzz.person)].forEach(({card}) =>
      assertValidCard(card),
    );
    buzzes.forEach(buzz => assertValidBuzzText(buzz.text));
    assert.deepEqual(phone.radio.controls.getViolations(), []);
    // The recordings of the harness would otherwise count as heap growth.
    room.traffic.length = 0;
    phone.connectTimesMs.length = 0;
    bystander.incomingLinks.length = 0;
    const findCard = ({ephemeralId}) =>
      peers.findLast(peer => peer.card.ephemeralId === ephemeralId)?.card;
    return {findCard, buzzes};
  }

  async function fuzzSignedSummary(random) {
    const sender = signMutatedCard(buildSender(random), random);
    const {findCard} = await runScript(createServingScript(sender));
    return findCard(sender) !== undefined;
  }

  async function fuzzRelay(random) {
    const [relay, subject] = [buildSender(random), buildSender(random)];
    const bytes = pickItem(random, [
      () => mutateBytes(subject.bytes, random),
      () => signMutatedCard(subject, random).bytes,
    ])();
    bystander.advertise(subject.ephemeralId);
    await room.advance(SECOND_MS);
    const {findCard} = await runScript(
      createServingScript(relay, {
        [MessageType.SUMMARY_REQUEST]: () => [
          {type: MessageType.SUMMARY, bytes},
        ],
      }),
    );
    bystander.radio.stopAdvertising();
    return findCard(subject) !== undefined;
  }

  /** Lists a sender, then offers a mutated header of its next ID and never the whole summary. */
  async function fuzzRotation(random) {
    const sender = buildSender(random);
    const rotated = buildSummary(sender.name, {
      rotation: pickIndex(random, 2 ** 32),
    });
    const header = rotated.bytes.subarray(0, SUMMARY_HEADER_BYTES);
    const bytes =
      random.getFloat() < 0.2 ? header : mutateBytes(header, random);
    // The unresolved IDs of earlier cases are a backlog, for which the engine requests no header.
    await room.advance(RECENT_SIGHTING_MS);
    await runScript(createServingScript(sender));
    const {findCard} = await runScript(
      createServingScript(rotated, {
        [MessageType.ROTATION_REQUEST]: () => [
          {type: MessageType.SUMMARY, bytes},
        ],
        [MessageType.SUMMARY_REQUEST]: () => [],
      }),
    );
    const isListed = findCard(rotated) !== undefined;
    if (isListed) {
      assertUnaltered(bytes, header);
    }
    return isListed;
  }

  async function fuzzSignedThumbnail(random) {
    const bytes = mutateBytes(
      buildJpeg(String(random.getFloat()), 700),
      random,
    );
    const sender = buildSender(random, encodeBase64(bytes));
    const {ephemeralId} = sender;
    const {findCard} = await runScript(
      createServingScript(sender, {
        [MessageType.THUMBNAIL_REQUEST]: () => [
          {type: MessageType.THUMBNAIL, ephemeralId, bytes},
        ],
      }),
    );
    return Boolean(findCard(sender)?.thumb);
  }

  function buildSenderBuzz(sender, random, payload) {
    return buildBuzz({
      summary: sender,
      senderName: sender.name,
      recipientName: PHONE_NAME,
      recipientId: phone.getEphemeralId(),
      messageId: Buffer.from(random.getBytes(16)).toString('hex'),
      payload,
    });
  }

  async function fuzzEncryptedBuzz(random) {
    const sender = buildSender(random);
    const payload = mutateJson(
      {...WIRE_BUZZ, from: sender.ephemeralId},
      random,
    );
    const buzz = buildSenderBuzz(sender, random, payload);
    const {buzzes} = await runScript({greeting: [buildHello(sender), buzz]});
    return buzzes.length > 0;
  }

  async function fuzzSession(random) {
    const sender = buildSender(random);
    const ephemeralIds = [phone.getEphemeralId(), sender.ephemeralId];
    const messages = [
      {type: MessageType.SUMMARY, bytes: sender.bytes},
      {type: MessageType.END_OF_RESPONSE},
      {type: MessageType.SUMMARY_REQUEST, ephemeralIds},
      {type: MessageType.ROTATION_REQUEST, ephemeralIds},
      {type: MessageType.THUMBNAIL_REQUEST, ephemeralIds},
      {type: MessageType.WIFI_DIRECT_QUERY},
      {
        type: MessageType.WIFI_DIRECT_OFFER,
        credentials: generateGroupCredentials(random),
      },
      {type: MessageType.BUZZ_ACK, bytes: random.getBytes(56)},
      {type: MessageType.DONE},
    ];
    const frames = messages.map(message =>
      encodeFrame(
        random.getFloat() < 0.1 ? pickItem(random, messages) : message,
      ),
    );
    const replies = [mutateBytes(concatBytes(...frames), random)];
    const hello = encodeFrame(buildHello(sender));
    const {findCard} = await runScript({
      greeting: [random.getFloat() < 0.1 ? mutateBytes(hello, random) : hello],
      // A summary is valid only after its request, which is the engine's second message.
      respond: ({type}) =>
        SUMMARY_REQUEST_TYPES.includes(type) ? replies.splice(0) : [],
    });
    return findCard(sender) !== undefined;
  }

  return {
    targets: [
      {name: 'engine: signed summary', weight: 0.6, run: fuzzSignedSummary},
      {name: 'engine: relay', weight: 0.4, run: fuzzRelay},
      {name: 'engine: rotation', weight: 0.4, run: fuzzRotation},
      {name: 'engine: signed thumbnail', weight: 0.4, run: fuzzSignedThumbnail},
      {name: 'engine: encrypted buzz', weight: 0.4, run: fuzzEncryptedBuzz},
      {name: 'engine: session', weight: 1.2, run: fuzzSession},
    ],
    startEngine: () => room.advance(SECOND_MS),

    async assertEngineStops() {
      phone.engine.configure(null);
      await room.advance(SECOND_MS);
      assert.equal(phone.clock.getTimerCount(), 0, 'The engine kept a timer');
    },
  };
}
