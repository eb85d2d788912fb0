import {concatBytes} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {encodeUtf8} from '../../src/domain/bytes';
import {MAX_CARD_BYTES} from '../../src/domain/limits';
import {encodeCard} from '../../src/protocol/cardPayload';
import {verifyEd25519Signature} from '../../src/protocol/identity';
import {MAX_RECEIVED_THUMBNAIL_BYTES} from '../../src/protocol/limits';
import {decodeOrNull} from '../../src/protocol/protocolError';
import {
  decodeSummaryEnvelope,
  getSignedMessage,
  openSummary,
  SUMMARY_HEADER_BYTES,
} from '../../src/protocol/summary';
import {buildSummary, buildTestCard, buildThumb, replaceText} from './fixtures';

const card = buildTestCard('alex', {thumb: buildThumb('alex')});
const summary = buildSummary('alex', {card});
const header = summary.bytes.subarray(0, SUMMARY_HEADER_BYTES);

function isAuthentic(bytes) {
  const envelope = decodeOrNull(() => decodeSummaryEnvelope(bytes));
  return (
    envelope !== null &&
    verifyEd25519Signature(
      envelope.signature,
      getSignedMessage(envelope),
      envelope.publicKey,
    )
  );
}

test('the signature covers every bit of a summary', () => {
  const property = fc.property(
    fc.nat(summary.bytes.length - 1),
    fc.nat(7),
    (index, bit) => {
      const bytes = Uint8Array.from(summary.bytes);
      bytes[index] ^= 1 << bit;

      expect(isAuthentic(bytes)).toBe(false);
    },
  );

  fc.assert(property, {seed: 1, numRuns: 30});
});

test('a small-order key, for which anyone can sign, is rejected', () => {
  const neutralPoint = Uint8Array.of(1, ...new Uint8Array(31));
  const signature = concatBytes(neutralPoint, new Uint8Array(32));

  expect(verifyEd25519Signature(signature, header, neutralPoint)).toBe(false);
});

test('a summary whose card names another ID is rejected', () => {
  const bytes = replaceText(summary.bytes, summary.ephemeralId, 'a91f3c00');

  expect(() => openSummary(decodeSummaryEnvelope(bytes))).toThrow('eid');
});

test('a summary with an inline thumbnail is rejected', () => {
  const payload = encodeCard({...card, ephemeralId: summary.ephemeralId});
  const envelope = decodeSummaryEnvelope(concatBytes(header, payload));

  expect(() => openSummary(envelope)).toThrow('thumbnail');
});

test('the announced card size is that of the reassembled card', () => {
  const cardBytes = encodeCard({...card, ephemeralId: summary.ephemeralId});

  expect(summary.cardByteCount).toBe(cardBytes.length);
});

test('a summary that exceeds the card limit with its thumbnail is rejected', () => {
  const payload = encodeUtf8(' '.repeat(MAX_CARD_BYTES - 100));

  expect(() => decodeSummaryEnvelope(concatBytes(header, payload))).toThrow(
    'MAX_CARD_BYTES',
  );
});

test('a summary that announces an oversized thumbnail is rejected', () => {
  const thumb = buildThumb('alex', MAX_RECEIVED_THUMBNAIL_BYTES + 1);

  expect(() => buildSummary('alex', {card: {...card, thumb}})).toThrow(
    'thumbnailLength',
  );
});

test('a new nonce changes the ID and keeps the peerId', () => {
  const rotated = buildSummary('alex', {card, rotation: 1});

  expect(rotated.ephemeralId).not.toBe(summary.ephemeralId);
  expect(openSummary(rotated).peerId).toBe(openSummary(summary).peerId);
});
