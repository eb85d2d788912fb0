import {decodeJpeg, JPEG_SIGNATURE} from './decodeJpeg';
import {decodePng, PNG_SIGNATURE} from './decodePng';

// Decoding blocks the JavaScript thread. The photo picker scales far below both limits.
const MAX_FILE_BYTES = 8 * 1024 * 1024;
const MAX_PIXEL_COUNT = 4e6;

const DECODERS = [
  {signature: JPEG_SIGNATURE, decode: decodeJpeg},
  {signature: PNG_SIGNATURE, decode: decodePng},
];

/**
 * Decodes the file `bytes`, whose first bytes decide its format. Returns `{error}`, or
 * `{image: {data, width, height, rowLength, orientation}}`: `data` is opaque RGBA with
 * `rowLength` pixels a row, and `orientation` is the EXIF value from 1 to 8.
 */
export function decodeImage(bytes) {
  const decoder = DECODERS.find(({signature}) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (!decoder) {
    return {error: bytes.length === 0 ? 'corrupt' : 'unsupported_format'};
  }
  if (bytes.length > MAX_FILE_BYTES) {
    return {error: 'too_large'};
  }
  try {
    return decoder.decode(bytes, MAX_PIXEL_COUNT);
  } catch {
    return {error: 'corrupt'};
  }
}
