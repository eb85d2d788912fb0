import {bytesToHex} from '@noble/hashes/utils.js';
import {decodeUtf8} from '../domain/bytes';
import {assertValid, ProtocolError} from './protocolError';

/** Returns `value` as a big-endian unsigned integer of `byteCount` bytes, at most 4. */
export function encodeUnsigned(value, byteCount) {
  return Uint8Array.from(
    {length: byteCount},
    (_, index) => value >>> (8 * (byteCount - 1 - index)),
  );
}

/** Returns a sequential reader of `bytes`. A read past the end throws a `ProtocolError`. */
export function createByteReader(bytes) {
  let offset = 0;

  function readBytes(byteCount) {
    assertValid(
      byteCount >= 0 && offset + byteCount <= bytes.length,
      `Cannot read ${byteCount} bytes at offset ${offset} of ${bytes.length}`,
    );
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }

  return {
    readBytes,
    readHex: byteCount => bytesToHex(readBytes(byteCount)),
    readUnsigned: byteCount =>
      readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0),
    readRemainder: () => readBytes(bytes.length - offset),
    getRemainingCount: () => bytes.length - offset,
  };
}

/** Parses `bytes` as UTF-8 JSON that matches the zod `schema`, or throws a `ProtocolError`. */
export function decodeJson(bytes, schema) {
  let value;
  try {
    value = JSON.parse(decodeUtf8(bytes));
  } catch {
    throw new ProtocolError('Payload is not JSON');
  }
  const result = schema.safeParse(value);
  assertValid(result.success, 'Payload does not match its schema');
  return result.data;
}
