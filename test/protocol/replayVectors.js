import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {decodeBase64, decodeUtf8, encodeUtf8} from '../../src/domain/bytes';
import {
  computeSenderTag,
  computeSharedSecret,
  deriveBuzzKey,
  sealAck,
  sealBuzz,
  unsealAck,
  unsealBuzz,
} from '../../src/protocol/buzzEnvelope';
import {
  decodeBuzzPayload,
  encodeBuzzPayload,
} from '../../src/protocol/buzzPayload';
import {decodeCard, encodeCard} from '../../src/protocol/cardPayload';
import {createFrameDecoder, encodeFrame} from '../../src/protocol/framing';
import {
  deriveEphemeralId,
  deriveKeyPair,
  verifyEd25519Signature,
} from '../../src/protocol/identity';
import {MessageType} from '../../src/protocol/messages';
import {decodeOrNull} from '../../src/protocol/protocolError';
import {
  completeSummaryHeader,
  decodeSummaryEnvelope,
  encodeSummary,
  getSignedMessage,
  openSummary,
} from '../../src/protocol/summary';
import {
  computeThumbnailHash,
  decodeThumbnail,
} from '../../src/protocol/thumbnail';
import vectors from './vectors.json';

const BINARY_FIELDS = ['bytes', 'summaryBytes', 'sealedBytes'];

function createCheck(name, actual, expected) {
  return {name, actual, expected};
}

function convertBinaryFields(message, convert) {
  return Object.fromEntries(
    Object.entries(message).map(([key, value]) => [
      key,
      BINARY_FIELDS.includes(key) ? convert(value) : value,
    ]),
  );
}

function decodeFrames(frameHex) {
  const messages = [];
  createFrameDecoder(message => messages.push(message))(hexToBytes(frameHex));
  return messages.map(message => convertBinaryFields(message, bytesToHex));
}

function replayPayloads() {
  const {card, buzz} = vectors.payloads;
  return [
    createCheck(
      'card payload decodes',
      decodeCard(encodeUtf8(card.json)),
      card.value,
    ),
    createCheck(
      'card payload encodes',
      decodeUtf8(encodeCard(card.value)),
      card.json,
    ),
    createCheck(
      'buzz payload decodes',
      decodeBuzzPayload(encodeUtf8(buzz.json)),
      buzz.value,
    ),
    createCheck(
      'buzz payload encodes',
      decodeUtf8(encodeBuzzPayload(buzz.value)),
      buzz.json,
    ),
  ];
}

function replayIdentity([name, vector]) {
  const {publicKey, peerId} = deriveKeyPair(vector.secretKey);
  const ephemeralId = deriveEphemeralId(publicKey, hexToBytes(vector.nonce));
  return [
    createCheck(`${name} publicKey`, bytesToHex(publicKey), vector.publicKey),
    createCheck(`${name} peerId`, peerId, vector.peerId),
    createCheck(`${name} ephemeralId`, ephemeralId, vector.ephemeralId),
  ];
}

function replaySummary() {
  const {sender} = vectors.identities;
  const {card, sequenceNumber, thumbnailHash, bytes} = vectors.summary;
  const encodedBytes = encodeSummary({
    keyPair: deriveKeyPair(sender.secretKey),
    nonce: hexToBytes(sender.nonce),
    sequenceNumber,
    card,
  });
  const envelope = decodeSummaryEnvelope(hexToBytes(bytes));
  const isAuthentic = verifyEd25519Signature(
    envelope.signature,
    getSignedMessage(envelope),
    envelope.publicKey,
  );
  const thumbnail = decodeBase64(card.thumb);
  return [
    createCheck('summary encodes', bytesToHex(encodedBytes), bytes),
    createCheck('summary verifies', isAuthentic, true),
    createCheck(
      'summary announces the thumbnail',
      envelope.thumbnailHash,
      thumbnailHash,
    ),
    createCheck(
      'thumbnail hashes',
      computeThumbnailHash(thumbnail),
      thumbnailHash,
    ),
    createCheck(
      'summary and thumbnail reassemble the card',
      {...openSummary(envelope).card, thumb: decodeThumbnail(thumbnail)},
      card,
    ),
  ];
}

function replayRotation() {
  const {header, bytes} = vectors.rotation;
  const envelope = completeSummaryHeader(
    decodeSummaryEnvelope(hexToBytes(header)),
    decodeSummaryEnvelope(hexToBytes(vectors.summary.bytes)),
  );
  return createCheck(
    'header and previous card form the rotated summary',
    bytesToHex(envelope.bytes),
    bytes,
  );
}

function replayBuzz() {
  const {sender, recipient} = vectors.identities;
  const {buzz} = vectors;
  const {messageId, senderTag} = buzz;
  const senderPublicKey = hexToBytes(sender.publicKey);
  const recipientPublicKey = hexToBytes(recipient.publicKey);
  const sharedSecret = computeSharedSecret(
    hexToBytes(sender.secretKey),
    recipientPublicKey,
  );
  const key = deriveBuzzKey({
    sharedSecret,
    senderPublicKey,
    recipientPublicKey,
  });
  const binding = {key, recipientId: recipient.ephemeralId};
  const sealedBytes = sealBuzz(
    {messageId, senderTag, payload: encodeUtf8(buzz.payload)},
    {...binding, nonce: hexToBytes(buzz.nonce)},
  );
  const unsealed = unsealBuzz(hexToBytes(buzz.sealedBytes), binding);
  const ackBytes = sealAck(messageId, {key, nonce: hexToBytes(buzz.ackNonce)});
  return [
    createCheck('buzz key', bytesToHex(key), buzz.key),
    createCheck(
      'sender tag',
      computeSenderTag(buzz.installSecret, recipientPublicKey),
      senderTag,
    ),
    createCheck('buzz seals', bytesToHex(sealedBytes), buzz.sealedBytes),
    createCheck(
      'buzz unseals',
      {...unsealed, payload: decodeUtf8(unsealed.payload)},
      {messageId, senderTag, payload: buzz.payload},
    ),
    createCheck('ack seals', bytesToHex(ackBytes), buzz.ackBytes),
    createCheck(
      'ack unseals',
      unsealAck(hexToBytes(buzz.ackBytes), key),
      messageId,
    ),
  ];
}

function replayFrame({typeName, fields, frame}) {
  const message = {type: MessageType[typeName], ...fields};
  const bytes = encodeFrame(convertBinaryFields(message, hexToBytes));
  return [
    createCheck(`${typeName} encodes`, bytesToHex(bytes), frame),
    createCheck(`${typeName} decodes`, decodeFrames(frame), [message]),
  ];
}

function replayInvalidFrame({reason, frame}) {
  const messages = decodeOrNull(() => decodeFrames(frame));
  return createCheck(`frame is rejected: ${reason}`, messages, null);
}

/** Returns `[{name, actual, expected}]` for `vectors.json`. Needs neither Jest nor Node. */
export function replayVectors() {
  return [
    ...replayPayloads(),
    ...Object.entries(vectors.identities).flatMap(replayIdentity),
    ...replaySummary(),
    replayRotation(),
    ...replayBuzz(),
    ...vectors.frames.flatMap(replayFrame),
    ...vectors.invalidFrames.map(replayInvalidFrame),
  ];
}
