import assert from 'node:assert/strict';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {decodeBase64, encodeBase64} from '../../src/domain/bytes';
import {
  decodeEphemeralId,
  encodeAdvertisement,
  SERVICE_UUID,
} from '../../src/native/radio/gatt';
import {unsealBuzz} from '../../src/protocol/buzzEnvelope';
import {decodeBuzzPayload} from '../../src/protocol/buzzPayload';
import {decodeCard} from '../../src/protocol/cardPayload';
import {createFrameDecoder, splitIntoChunks} from '../../src/protocol/framing';
import {verifyEd25519Signature} from '../../src/protocol/identity';
import {decodeOrNull} from '../../src/protocol/protocolError';
import {
  decodeSummaryEnvelope,
  getSignedMessage,
} from '../../src/protocol/summary';
import {decodeThumbnail} from '../../src/protocol/thumbnail';
import {
  decodeWifiDirectOffer,
  encodeWifiDirectOffer,
  generateGroupCredentials,
} from '../../src/protocol/wifiDirectOffer';
import vectors from '../protocol/vectors.json';
import {
  assertUnaltered,
  assertValidBuzzText,
  assertValidCard,
} from './invariants';
import {
  mutateBytes,
  mutateJson,
  mutateText,
  pickIndex,
  pickItem,
} from './mutators';
import {WIRE_BUZZ, WIRE_CARD} from './samples';

const FRAMES = vectors.frames.map(({frame}) => hexToBytes(frame));
const SUMMARY_BYTES = hexToBytes(vectors.summary.bytes);
const THUMBNAIL_BYTES = decodeBase64(vectors.summary.card.thumb);
const SEALED_BUZZ_BYTES = hexToBytes(vectors.buzz.sealedBytes);
const BUZZ_BINDING = {
  key: hexToBytes(vectors.buzz.key),
  recipientId: vectors.identities.recipient.ephemeralId,
};

/** Returns whether `decode()` accepts its input, and passes an accepted result to `assertResult`. */
function checkDecoder(decode, assertResult = () => {}) {
  const result = decodeOrNull(decode);
  if (result !== null) {
    assertResult(result);
  }
  return result !== null;
}

function fuzzBeacon(random) {
  const {serviceData, localName} = encodeAdvertisement(WIRE_CARD.eid);
  const data = encodeBase64(mutateBytes(decodeBase64(serviceData), random));
  const scanResult = pickItem(random, [
    {serviceData: {[SERVICE_UUID]: data}, localName: null},
    {serviceData: null, localName: mutateText(localName, random)},
  ]);
  return checkDecoder(
    () => decodeEphemeralId(scanResult),
    ephemeralId => assert.match(ephemeralId, /^[0-9a-f]{8}$/),
  );
}

function fuzzFrames(random) {
  const frames = Array.from({length: 3}, () => pickItem(random, FRAMES));
  const bytes = mutateBytes(concatBytes(...frames), random);
  const chunks = splitIntoChunks(bytes, 23 + pickIndex(random, 495));
  return checkDecoder(() => chunks.forEach(createFrameDecoder(() => {})));
}

function fuzzSummarySignature(random) {
  const bytes = mutateBytes(SUMMARY_BYTES, random);
  const envelope = decodeOrNull(() => decodeSummaryEnvelope(bytes));
  const isAuthentic =
    envelope !== null &&
    verifyEd25519Signature(
      envelope.signature,
      getSignedMessage(envelope),
      envelope.publicKey,
    );
  if (isAuthentic) {
    assertUnaltered(bytes, SUMMARY_BYTES);
  }
  return isAuthentic;
}

function fuzzCardPayload(random) {
  const bytes = mutateJson(WIRE_CARD, random);
  return checkDecoder(() => decodeCard(bytes), assertValidCard);
}

function fuzzThumbnail(random) {
  const bytes = mutateBytes(THUMBNAIL_BYTES, random);
  return checkDecoder(() => decodeThumbnail(bytes));
}

function fuzzSealedBuzz(random) {
  const bytes = mutateBytes(SEALED_BUZZ_BYTES, random);
  return checkDecoder(
    () => unsealBuzz(bytes, BUZZ_BINDING),
    () => assertUnaltered(bytes, SEALED_BUZZ_BYTES),
  );
}

function fuzzBuzzPayload(random) {
  const bytes = mutateJson(WIRE_BUZZ, random);
  return checkDecoder(
    () => decodeBuzzPayload(bytes),
    ({text}) => assertValidBuzzText(text),
  );
}

function fuzzWifiDirectOffer(random) {
  const offer = encodeWifiDirectOffer(generateGroupCredentials(random));
  const bytes = mutateBytes(offer, random);
  return checkDecoder(
    () => decodeWifiDirectOffer(bytes),
    ({networkName, passphrase}) => {
      assert.match(networkName, /^DIRECT-[\w-]{2,25}$/);
      assert.match(passphrase, /^\w{8,63}$/);
    },
  );
}

/** `run(random)` returns whether one mutated input was accepted. Slow targets have a low `weight`. */
export const PARSER_TARGETS = [
  {name: 'beacon', weight: 8, run: fuzzBeacon},
  {name: 'frames', weight: 20, run: fuzzFrames},
  {name: 'summary signature', weight: 1, run: fuzzSummarySignature},
  {name: 'card payload', weight: 25, run: fuzzCardPayload},
  {name: 'thumbnail', weight: 15, run: fuzzThumbnail},
  {name: 'sealed buzz', weight: 8, run: fuzzSealedBuzz},
  {name: 'buzz payload', weight: 12, run: fuzzBuzzPayload},
  {name: 'Wi-Fi Direct offer', weight: 8, run: fuzzWifiDirectOffer},
];
