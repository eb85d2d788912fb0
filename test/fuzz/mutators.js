import {concatBytes} from '@noble/hashes/utils.js';
import {encodeUtf8} from '../../src/domain/bytes';

const BOUNDARY_BYTES = [0x00, 0x01, 0x22, 0x5c, 0x7f, 0x80, 0xc0, 0xda, 0xff];
const TEXT_FRAGMENTS = [
  ...[
    '\u202e',
    '\u0000',
    '\u200d',
    '\ud83d',
    '\n',
    ' ',
    '\u0301',
    '🌞',
    'İ',
    'ß',
  ],
  ...['@', '.', '..', '/', '://', '%', '%00', '?', '#', '\\', '+', '[', 'xn--'],
  ...[
    'file:',
    'https://',
    'mailto:',
    "';--",
    '<b>',
    '__proto__',
    'constructor',
  ],
  ...['email', 'website', 'whatsapp', 'linkedin', 'x', 'other'],
];
const JSON_VALUES = [null, true, 0, -1, 2, 1e308, '', [], {}, [[]], {t: null}];
const REPEAT_COUNTS = [2, 10, 61, 300, 2001];

export function pickIndex(random, count) {
  return Math.floor(random.getFloat() * count);
}

export function pickItem(random, items) {
  return items[pickIndex(random, items.length)];
}

function mutateBytesOnce(bytes, random) {
  const start = pickIndex(random, bytes.length);
  const end = start + 1 + pickIndex(random, 32);
  const replaceRange = (rangeEnd, ...parts) =>
    concatBytes(bytes.subarray(0, start), ...parts, bytes.subarray(rangeEnd));
  return pickItem(random, [
    () =>
      replaceRange(
        start + 1,
        Uint8Array.of(bytes[start] ^ (1 << pickIndex(random, 8))),
      ),
    () =>
      replaceRange(start + 1, Uint8Array.of(pickItem(random, BOUNDARY_BYTES))),
    () => replaceRange(start + 2, Uint8Array.of(0xff, 0xff)),
    () => replaceRange(start, random.getBytes(end - start)),
    () => replaceRange(start, encodeUtf8(pickItem(random, TEXT_FRAGMENTS))),
    () => replaceRange(start, bytes.subarray(start, end)),
    () => replaceRange(end),
    () => replaceRange(bytes.length),
  ])();
}

/** Returns `bytes` after one to three random edits. */
export function mutateBytes(bytes, random) {
  let mutatedBytes = bytes;
  for (let count = pickIndex(random, 3); count >= 0; count -= 1) {
    mutatedBytes = mutateBytesOnce(mutatedBytes, random);
  }
  return mutatedBytes;
}

export function mutateText(text, random) {
  const index = pickIndex(random, text.length + 1);
  const fragment = pickItem(random, TEXT_FRAGMENTS);
  return pickItem(random, [
    () => text.slice(0, index) + fragment + text.slice(index),
    () =>
      text.slice(0, index) +
      fragment.repeat(pickItem(random, REPEAT_COUNTS)) +
      text.slice(index),
    () => text.slice(0, index),
    () => fragment,
  ])();
}

/** Returns a copy of the JSON `value` with one node edited, removed or repeated. */
function mutateValue(value, random) {
  if (random.getFloat() < 0.1) {
    return pickItem(random, JSON_VALUES);
  }
  if (typeof value === 'string') {
    return mutateText(value, random);
  }
  if (typeof value !== 'object') {
    return undefined;
  }
  const key = pickItem(random, Object.keys(value));
  if (Array.isArray(value) && random.getFloat() < 0.1) {
    return Array(pickItem(random, REPEAT_COUNTS)).fill(value[key]);
  }
  const copy = Array.isArray(value) ? [...value] : {...value};
  copy[key] = mutateValue(value[key], random);
  return copy;
}

/** Returns the JSON `value` as bytes, edited either as a structure or as bytes. */
export function mutateJson(value, random) {
  const encode = json => encodeUtf8(JSON.stringify(json));
  return random.getFloat() < 0.75
    ? encode(mutateValue(value, random))
    : mutateBytes(encode(value), random);
}
