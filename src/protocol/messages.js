import {concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {MAX_CARD_BYTES} from '../domain/limits';
import {createByteReader, encodeUnsigned} from './binary';
import {
  CIPHER_NONCE_BYTES,
  CIPHER_TAG_BYTES,
  EPHEMERAL_ID_BYTES,
  MAX_HELLO_BYTES,
  MAX_RECEIVED_THUMBNAIL_BYTES,
  MAX_REQUESTED_ID_COUNT,
  MAX_SEALED_BUZZ_BYTES,
  MAX_WIFI_DIRECT_OFFER_BYTES,
  MESSAGE_ID_BYTES,
  PEER_ID_BYTES,
  PROTOCOL_VERSION,
} from './limits';
import {assertValid} from './protocolError';
import {SUMMARY_HEADER_BYTES} from './summary';
import {decodeWifiDirectOffer, encodeWifiDirectOffer} from './wifiDirectOffer';

/** A message is `{type, ...fields}`. Each value is the type byte of its frame. */
export const MessageType = {
  HELLO: 0x01,
  END_OF_RESPONSE: 0x02,
  DONE: 0x03,
  SUMMARY_REQUEST: 0x10,
  SUMMARY: 0x11,
  ROTATION_REQUEST: 0x12,
  THUMBNAIL_REQUEST: 0x20,
  THUMBNAIL: 0x21,
  WIFI_DIRECT_QUERY: 0x30,
  WIFI_DIRECT_READY: 0x31,
  WIFI_DIRECT_OFFER: 0x32,
  WIFI_DIRECT_SENT: 0x33,
  BUZZ: 0x40,
  BUZZ_ACK: 0x41,
};

const MAX_SUMMARY_BYTES = SUMMARY_HEADER_BYTES + MAX_CARD_BYTES;
const SUMMARY_LENGTH_BYTES = 2;

const emptyCodec = {
  maxLength: 0,
  encode: () => new Uint8Array(0),
  decode: () => ({}),
};

const helloCodec = {
  maxLength: MAX_HELLO_BYTES,
  encode: ({ephemeralId, peerId}) =>
    concatBytes(
      encodeUnsigned(PROTOCOL_VERSION, 1),
      hexToBytes(ephemeralId),
      hexToBytes(peerId),
    ),
  decode(reader) {
    assertValid(
      reader.readUnsigned(1) === PROTOCOL_VERSION,
      'Unknown protocol version',
    );
    return {
      ephemeralId: reader.readHex(EPHEMERAL_ID_BYTES),
      peerId: reader.readHex(PEER_ID_BYTES),
    };
  },
};

const idListCodec = {
  maxLength: MAX_REQUESTED_ID_COUNT * EPHEMERAL_ID_BYTES,
  encode: ({ephemeralIds}) => hexToBytes(ephemeralIds.join('')),
  decode(reader) {
    const ephemeralIds = new Set();
    while (reader.getRemainingCount() > 0) {
      ephemeralIds.add(reader.readHex(EPHEMERAL_ID_BYTES));
    }
    return {ephemeralIds: [...ephemeralIds]};
  },
};

const thumbnailCodec = {
  maxLength: EPHEMERAL_ID_BYTES + MAX_RECEIVED_THUMBNAIL_BYTES,
  encode: ({ephemeralId, bytes}) => concatBytes(hexToBytes(ephemeralId), bytes),
  decode: reader => ({
    ephemeralId: reader.readHex(EPHEMERAL_ID_BYTES),
    bytes: reader.readRemainder(),
  }),
};

const wifiDirectOfferCodec = {
  maxLength: MAX_WIFI_DIRECT_OFFER_BYTES,
  encode: ({credentials}) => encodeWifiDirectOffer(credentials),
  decode: reader => ({
    credentials: decodeWifiDirectOffer(reader.readRemainder()),
  }),
};

const buzzCodec = {
  maxLength: SUMMARY_LENGTH_BYTES + MAX_SUMMARY_BYTES + MAX_SEALED_BUZZ_BYTES,
  encode: ({summaryBytes, sealedBytes}) =>
    concatBytes(
      encodeUnsigned(summaryBytes.length, SUMMARY_LENGTH_BYTES),
      summaryBytes,
      sealedBytes,
    ),
  decode(reader) {
    const summaryBytes = reader.readBytes(
      reader.readUnsigned(SUMMARY_LENGTH_BYTES),
    );
    assertValid(
      reader.getRemainingCount() <= MAX_SEALED_BUZZ_BYTES,
      'Buzz exceeds MAX_SEALED_BUZZ_BYTES',
    );
    return {summaryBytes, sealedBytes: reader.readRemainder()};
  },
};

function createOpaqueCodec(maxLength) {
  return {
    maxLength,
    encode: ({bytes}) => bytes,
    decode: reader => ({bytes: reader.readRemainder()}),
  };
}

const CODECS = {
  [MessageType.HELLO]: helloCodec,
  [MessageType.END_OF_RESPONSE]: emptyCodec,
  [MessageType.DONE]: emptyCodec,
  [MessageType.SUMMARY_REQUEST]: idListCodec,
  [MessageType.SUMMARY]: createOpaqueCodec(MAX_SUMMARY_BYTES),
  [MessageType.ROTATION_REQUEST]: idListCodec,
  [MessageType.THUMBNAIL_REQUEST]: idListCodec,
  [MessageType.THUMBNAIL]: thumbnailCodec,
  [MessageType.WIFI_DIRECT_QUERY]: emptyCodec,
  [MessageType.WIFI_DIRECT_READY]: emptyCodec,
  [MessageType.WIFI_DIRECT_OFFER]: wifiDirectOfferCodec,
  [MessageType.WIFI_DIRECT_SENT]: emptyCodec,
  [MessageType.BUZZ]: buzzCodec,
  [MessageType.BUZZ_ACK]: createOpaqueCodec(
    CIPHER_NONCE_BYTES + MESSAGE_ID_BYTES + CIPHER_TAG_BYTES,
  ),
};

/** Throws a `ProtocolError` unless `type` is known and allows a body of `length` bytes. */
export function assertValidHeader(type, length) {
  assertValid(type in CODECS, 'Unknown message type');
  assertValid(
    length <= CODECS[type].maxLength,
    'Frame length exceeds the maximum of its type',
  );
}

export function encodeMessageBody(message) {
  return CODECS[message.type].encode(message);
}

/** Returns the message, or throws a `ProtocolError`. `type` has passed `assertValidHeader`. */
export function decodeMessageBody(type, body) {
  return {type, ...CODECS[type].decode(createByteReader(body))};
}
