import {concatBytes} from '@noble/hashes/utils.js';
import {encode} from 'jpeg-js';
import {encodeBase64, encodeUtf8} from '../../src/domain/bytes';
import {MAX_FIELD_COUNT, MAX_THUMBNAIL_BYTES} from '../../src/domain/limits';
import {encodeUnsigned} from '../../src/protocol/binary';
import {deriveKeyPair, generateSecretKey} from '../../src/protocol/identity';
import {ID_NONCE_BYTES} from '../../src/protocol/limits';
import {decodeSummaryEnvelope, encodeSummary} from '../../src/protocol/summary';
import {createSeededRandom} from '../simulation/seededRandom';

const BASE_JPEG = new Uint8Array(
  encode({width: 8, height: 8, data: new Uint8Array(256)}, 50).data,
);
const JPEG_COMMENT_MARKER = Uint8Array.of(0xff, 0xfe);
const keyPairsByName = new Map();

/** Returns a valid JPEG of `byteCount` bytes, which a comment that holds `label` makes unique. */
export function buildJpeg(label, byteCount = 1000) {
  const comment = new Uint8Array(byteCount - BASE_JPEG.length - 4);
  comment.set(encodeUtf8(label));
  return concatBytes(
    BASE_JPEG.subarray(0, 2),
    JPEG_COMMENT_MARKER,
    encodeUnsigned(comment.length + 2, 2),
    comment,
    BASE_JPEG.subarray(2),
  );
}

export function buildThumb(label, byteCount) {
  return encodeBase64(buildJpeg(label, byteCount));
}

export function buildTestCard(username, overrides = {}) {
  return {
    username,
    interests: ['hiking', 'jazz'],
    fields: [{type: 'instagram', value: username}],
    thumb: null,
    ...overrides,
  };
}

/** Returns a valid card above `BLE_CARD_LIMIT_BYTES`. */
export function buildLargeCard(username) {
  return buildTestCard(username, {
    fields: Array.from({length: MAX_FIELD_COUNT}, (_, index) => ({
      type: 'other',
      value: `${index} ${'é'.repeat(70)}`,
    })),
    thumb: buildThumb(username, MAX_THUMBNAIL_BYTES),
  });
}

export function getSecretKey(name) {
  return generateSecretKey(createSeededRandom(`key:${name}`));
}

export function getKeyPair(name) {
  if (!keyPairsByName.has(name)) {
    keyPairsByName.set(name, deriveKeyPair(getSecretKey(name)));
  }
  return keyPairsByName.get(name);
}

/** Returns the envelope of a summary that the key of `name` signs. Each `rotation` has its own ID. */
export function buildSummary(name, options = {}) {
  const {
    card = buildTestCard(name),
    sequenceNumber = 1,
    rotation = 0,
  } = options;
  const nonce = new Uint8Array(ID_NONCE_BYTES);
  nonce.set(encodeUnsigned(rotation, 4));
  return decodeSummaryEnvelope(
    encodeSummary({keyPair: getKeyPair(name), nonce, sequenceNumber, card}),
  );
}

/** Returns a copy of `bytes` with the ASCII `text` replaced by `replacement` of equal length. */
export function replaceText(bytes, text, replacement) {
  const copy = Uint8Array.from(bytes);
  copy.set(encodeUtf8(replacement), Buffer.from(bytes).indexOf(text));
  return copy;
}
