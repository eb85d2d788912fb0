import {bytesToHex, concatBytes} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {getChunkSize} from '../../src/domain/radio';
import {
  createFrameDecoder,
  encodeFrame,
  splitIntoChunks,
} from '../../src/protocol/framing';
import {MessageType} from '../../src/protocol/messages';
import {decodeOrNull, ProtocolError} from '../../src/protocol/protocolError';
import {generateGroupCredentials} from '../../src/protocol/wifiDirectOffer';
import {createSeededRandom} from '../simulation/seededRandom';

const MTUS = Array.from({length: 517 - 23 + 1}, (_, index) => 23 + index);
const PROPERTY_OPTIONS = {seed: 1, numRuns: 100};

const createHexArbitrary = byteCount =>
  fc.uint8Array({minLength: byteCount, maxLength: byteCount}).map(bytesToHex);
const bytesArbitrary = fc.uint8Array({maxLength: 500, size: 'max'});
const idsArbitrary = fc.uniqueArray(createHexArbitrary(4), {maxLength: 20});
const createMessageArbitrary = (type, fields = {}) =>
  fc.record({type: fc.constant(type), ...fields});

const messageArbitrary = fc.oneof(
  createMessageArbitrary(MessageType.HELLO, {
    ephemeralId: createHexArbitrary(4),
    peerId: createHexArbitrary(16),
  }),
  createMessageArbitrary(MessageType.END_OF_RESPONSE),
  createMessageArbitrary(MessageType.SUMMARY_REQUEST, {
    ephemeralIds: idsArbitrary,
  }),
  createMessageArbitrary(MessageType.SUMMARY, {bytes: bytesArbitrary}),
  createMessageArbitrary(MessageType.THUMBNAIL, {
    ephemeralId: createHexArbitrary(4),
    bytes: bytesArbitrary,
  }),
  createMessageArbitrary(MessageType.WIFI_DIRECT_OFFER, {
    credentials: fc
      .nat()
      .map(seed => generateGroupCredentials(createSeededRandom(seed))),
  }),
  createMessageArbitrary(MessageType.BUZZ, {
    summaryBytes: bytesArbitrary,
    sealedBytes: bytesArbitrary,
  }),
);

function decodeChunks(chunks) {
  const messages = [];
  const decodeChunk = createFrameDecoder(message => messages.push(message));
  chunks.forEach(chunk => decodeChunk(chunk));
  return messages;
}

function encodeStream(messages) {
  return concatBytes(...messages.map(encodeFrame));
}

test('any sequence of messages round-trips at any MTU', () => {
  const property = fc.property(
    fc.array(messageArbitrary, {maxLength: 4}),
    fc.constantFrom(...MTUS),
    (messages, mtu) => {
      const chunks = splitIntoChunks(encodeStream(messages), mtu);

      expect(decodeChunks(chunks)).toEqual(messages);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('one stream survives every MTU from 23 to 517', () => {
  const messages = fc.sample(messageArbitrary, {seed: 1, numRuns: 20});
  const stream = encodeStream(messages);

  const failingMtus = MTUS.filter(mtu => {
    const decodedMessages = decodeChunks(splitIntoChunks(stream, mtu));
    return !Buffer.from(stream).equals(encodeStream(decodedMessages));
  });

  expect(failingMtus).toEqual([]);
});

test('chunks are as large as every MTU allows, and no larger', () => {
  const bytes = new Uint8Array(2000);

  const largestSizes = MTUS.map(mtu =>
    Math.max(...splitIntoChunks(bytes, mtu).map(chunk => chunk.length)),
  );

  expect(largestSizes).toEqual(MTUS.map(getChunkSize));
});

test('a huge length is rejected from the header alone', () => {
  const header = Uint8Array.of(MessageType.SUMMARY, 0xff, 0xff);

  expect(() => decodeChunks([header])).toThrow(ProtocolError);
});

test('an incomplete frame yields no message', () => {
  const frame = encodeFrame({
    type: MessageType.SUMMARY,
    bytes: new Uint8Array(10),
  });

  expect(decodeChunks([frame.subarray(0, -1)])).toEqual([]);
});

test('a HELLO may carry extra bytes from a later release', () => {
  const body = [1, ...new Uint8Array(20), 0xaa];

  const messages = decodeChunks([
    Uint8Array.of(MessageType.HELLO, 0, body.length, ...body),
  ]);

  expect(messages).toMatchObject([{ephemeralId: '00000000'}]);
});

test('a body of arbitrary bytes fails only with a ProtocolError', () => {
  const property = fc.property(
    fc.constantFrom(...Object.values(MessageType)),
    fc.uint8Array({maxLength: 100, size: 'max'}),
    (type, body) => {
      const frame = Uint8Array.of(type, 0, body.length, ...body);

      expect(() => decodeOrNull(() => decodeChunks([frame]))).not.toThrow();
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test("a Wi-Fi Direct offer that names another device's group is rejected", () => {
  const frame = encodeFrame({
    type: MessageType.WIFI_DIRECT_OFFER,
    credentials: {networkName: 'DIRECT-4f-Printer', passphrase: '0'.repeat(32)},
  });

  expect(() => decodeChunks([frame])).toThrow('Invalid networkName');
});
