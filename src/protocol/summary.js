import {ed25519} from '@noble/curves/ed25519.js';
import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {decodeBase64, decodeUtf8, encodeUtf8} from '../domain/bytes';
import {MAX_CARD_BYTES} from '../domain/limits';
import {createByteReader, encodeUnsigned} from './binary';
import {decodeCard, encodeCard} from './cardPayload';
import {deriveEphemeralId, derivePeerId} from './identity';
import {
  ID_NONCE_BYTES,
  MAX_RECEIVED_THUMBNAIL_BYTES,
  PUBLIC_KEY_BYTES,
  SIGNATURE_BYTES,
  THUMBNAIL_HASH_BYTES,
} from './limits';
import {assertValid} from './protocolError';
import {computeThumbnailHash} from './thumbnail';

const SIGNATURE_CONTEXT = encodeUtf8('hereabouts/1/summary');
const SEQUENCE_NUMBER_BYTES = 4;
const THUMBNAIL_LENGTH_BYTES = 2;
const THUMBNAIL_JSON_OVERHEAD_BYTES = ',"th":""'.length;

export const SUMMARY_HEADER_BYTES =
  SIGNATURE_BYTES +
  PUBLIC_KEY_BYTES +
  ID_NONCE_BYTES +
  SEQUENCE_NUMBER_BYTES +
  THUMBNAIL_LENGTH_BYTES +
  THUMBNAIL_HASH_BYTES;

/** Returns the size of the card's JSON once the thumbnail is added as base64. */
function computeCardByteCount(payloadLength, thumbnailLength) {
  if (thumbnailLength === 0) {
    return payloadLength;
  }
  const base64Length = 4 * Math.ceil(thumbnailLength / 3);
  return payloadLength + THUMBNAIL_JSON_OVERHEAD_BYTES + base64Length;
}

/** Returns the summary that consists of `body` and its signature. One curve operation. */
export function signSummaryBody(body, secretKey) {
  const message = concatBytes(SIGNATURE_CONTEXT, body);
  return concatBytes(ed25519.sign(message, secretKey), body);
}

/** Returns the signed summary of `card` under the ID that `nonce` yields. One curve operation. */
export function encodeSummary({keyPair, nonce, sequenceNumber, card}) {
  const ephemeralId = deriveEphemeralId(keyPair.publicKey, nonce);
  const thumbnail = decodeBase64(card.thumb ?? '');
  const body = concatBytes(
    keyPair.publicKey,
    nonce,
    encodeUnsigned(sequenceNumber, SEQUENCE_NUMBER_BYTES),
    encodeUnsigned(thumbnail.length, THUMBNAIL_LENGTH_BYTES),
    thumbnail.length > 0
      ? hexToBytes(computeThumbnailHash(thumbnail))
      : new Uint8Array(THUMBNAIL_HASH_BYTES),
    encodeCard({...card, ephemeralId, thumb: null}),
  );
  return signSummaryBody(body, keyPair.secretKey);
}

/**
 * Returns the envelope of the summary in `bytes`, or throws a `ProtocolError`.
 * Checks sizes only: the caller verifies `signature`, then calls `openSummary`.
 */
export function decodeSummaryEnvelope(bytes) {
  const reader = createByteReader(bytes);
  const signature = reader.readBytes(SIGNATURE_BYTES);
  const publicKey = reader.readBytes(PUBLIC_KEY_BYTES);
  const nonce = reader.readBytes(ID_NONCE_BYTES);
  const sequenceNumber = reader.readUnsigned(SEQUENCE_NUMBER_BYTES);
  const thumbnailLength = reader.readUnsigned(THUMBNAIL_LENGTH_BYTES);
  const thumbnailHash = reader.readHex(THUMBNAIL_HASH_BYTES);
  const payload = reader.readRemainder();
  const cardByteCount = computeCardByteCount(payload.length, thumbnailLength);
  assertValid(
    thumbnailLength <= MAX_RECEIVED_THUMBNAIL_BYTES,
    'thumbnailLength exceeds MAX_RECEIVED_THUMBNAIL_BYTES',
  );
  assertValid(cardByteCount <= MAX_CARD_BYTES, 'Card exceeds MAX_CARD_BYTES');
  return {
    bytes,
    signature,
    publicKey,
    ephemeralId: deriveEphemeralId(publicKey, nonce),
    sequenceNumber,
    thumbnailLength,
    thumbnailHash: thumbnailLength > 0 ? thumbnailHash : null,
    cardByteCount,
    payload,
  };
}

/**
 * Returns the envelope of `header`, an envelope with no payload, completed with the card of
 * `previousSummary` under the new ID. Like `decodeSummaryEnvelope`, it checks sizes only.
 */
export function completeSummaryHeader(header, previousSummary) {
  const json = decodeUtf8(previousSummary.payload).replace(
    `"eid":"${previousSummary.ephemeralId}"`,
    `"eid":"${header.ephemeralId}"`,
  );
  return decodeSummaryEnvelope(concatBytes(header.bytes, encodeUtf8(json)));
}

/** Returns the bytes that `envelope.signature` covers. */
export function getSignedMessage(envelope) {
  return concatBytes(
    SIGNATURE_CONTEXT,
    envelope.bytes.subarray(SIGNATURE_BYTES),
  );
}

/**
 * Returns the verified `envelope` with `peerId` and the validated `card`, whose `thumb` is null.
 * Throws a `ProtocolError` if the card is invalid or names an ID that the key does not yield.
 */
export function openSummary(envelope) {
  const card = decodeCard(envelope.payload);
  assertValid(
    card.ephemeralId === envelope.ephemeralId,
    'eid does not derive from publicKey and nonce',
  );
  assertValid(card.thumb === null, 'Summary holds a thumbnail');
  return {...envelope, peerId: derivePeerId(envelope.publicKey), card};
}
