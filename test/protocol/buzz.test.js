import fc from 'fast-check';
import {normalizeBuzzText} from '../../src/domain/buzzText';
import {encodeUtf8} from '../../src/domain/bytes';
import {MAX_BUZZ_LENGTH} from '../../src/domain/limits';
import {
  computeSenderTag,
  computeSharedSecret,
  deriveBuzzKey,
  sealBuzz,
  unsealAck,
  unsealBuzz,
} from '../../src/protocol/buzzEnvelope';
import {
  decodeBuzzPayload,
  encodeBuzzPayload,
} from '../../src/protocol/buzzPayload';
import {MAX_SEALED_BUZZ_BYTES} from '../../src/protocol/limits';
import {ProtocolError} from '../../src/protocol/protocolError';
import {getKeyPair} from './fixtures';

const sender = getKeyPair('sender');
const recipient = getKeyPair('recipient');
const sharedSecret = computeSharedSecret(sender.secretKey, recipient.publicKey);
const binding = {key: deriveKey(sender, recipient), recipientId: '0a0b0c0d'};

function deriveKey(from, to) {
  return deriveBuzzKey({
    sharedSecret,
    senderPublicKey: from.publicKey,
    recipientPublicKey: to.publicKey,
  });
}

function encodeText(text) {
  return encodeBuzzPayload({from: 'a91f3c00', text, at: 1785000000});
}

function sealText(text) {
  return sealBuzz(
    {
      messageId: '11'.repeat(16),
      senderTag: '22'.repeat(16),
      payload: encodeText(text),
    },
    {...binding, nonce: new Uint8Array(24)},
  );
}

test('both sides compute the same secret', () => {
  expect(computeSharedSecret(recipient.secretKey, sender.publicKey)).toEqual(
    sharedSecret,
  );
});

test('any valid text survives sealing', () => {
  const textArbitrary = fc
    .string({unit: 'binary', maxLength: MAX_BUZZ_LENGTH, size: 'max'})
    .map(input => normalizeBuzzText(input).value)
    .filter(text => text !== undefined);

  fc.assert(
    fc.property(textArbitrary, text => {
      const {payload} = unsealBuzz(sealText(text), binding);

      expect(decodeBuzzPayload(payload).text).toBe(text);
    }),
    {seed: 1, numRuns: 50},
  );
});

test('the longest text fits the size limit', () => {
  const sealedBytes = sealText('🌞'.repeat(MAX_BUZZ_LENGTH));

  expect(sealedBytes.length).toBeLessThanOrEqual(MAX_SEALED_BUZZ_BYTES);
});

test('a buzz with any altered byte is rejected', () => {
  const sealedBytes = sealText('Hi');

  sealedBytes.forEach((byte, index) => {
    const alteredBytes = Uint8Array.from(sealedBytes);
    alteredBytes[index] = ~byte;

    expect(() => unsealBuzz(alteredBytes, binding)).toThrow(ProtocolError);
  });
});

test('a buzz does not open under another recipient ID', () => {
  const otherBinding = {...binding, recipientId: 'ffffffff'};

  expect(() => unsealBuzz(sealText('Hi'), otherBinding)).toThrow(ProtocolError);
});

test('a buzz does not open in the opposite direction', () => {
  const reflectedBinding = {...binding, key: deriveKey(recipient, sender)};

  expect(() => unsealBuzz(sealText('Hi'), reflectedBinding)).toThrow(
    ProtocolError,
  );
});

test('a buzz does not pass as an acknowledgement', () => {
  expect(() => unsealAck(sealText('Hi'), binding.key)).toThrow(ProtocolError);
});

test('two recipients see different tags for one install', () => {
  const installSecret = '33'.repeat(32);

  expect(computeSenderTag(installSecret, recipient.publicKey)).not.toBe(
    computeSenderTag(installSecret, sender.publicKey),
  );
});

test.each([
  ['empty text', encodeText(' ')],
  ['61 characters', encodeText('x'.repeat(MAX_BUZZ_LENGTH + 1))],
  [
    'an unknown version',
    encodeUtf8('{"v":2,"type":"buzz","from":"a","text":"Hi","at":1}'),
  ],
  [
    'another type',
    encodeUtf8('{"v":1,"type":"chat","from":"a","text":"Hi","at":1}'),
  ],
])('a payload with %s is rejected', (_, bytes) => {
  expect(() => decodeBuzzPayload(bytes)).toThrow(ProtocolError);
});

test('direction overrides and line breaks are removed from the text', () => {
  expect(decodeBuzzPayload(encodeText('\u202eHi\nthere')).text).toBe(
    'Hi there',
  );
});
