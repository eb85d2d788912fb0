import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {encodeBase64} from '../domain/bytes';
import {createByteReader} from './binary';
import {MAX_RECEIVED_THUMBNAIL_SIDE_PX, THUMBNAIL_HASH_BYTES} from './limits';
import {assertValid} from './protocolError';

// JPEG markers, from ITU-T T.81 table B.1.
const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const TABLE_MARKERS = [0xffc4, 0xffdb, 0xffdd];
const FIRST_APPLICATION_MARKER = 0xffe0;
const COMMENT_MARKER = 0xfffe;

function isSkippableMarker(marker) {
  return (
    TABLE_MARKERS.includes(marker) ||
    (marker >= FIRST_APPLICATION_MARKER && marker <= COMMENT_MARKER)
  );
}

/** Returns the frame headers that precede the first scan of the JPEG `bytes`. */
function readFrameHeaders(bytes) {
  const reader = createByteReader(bytes);
  assertValid(reader.readUnsigned(2) === START_OF_IMAGE, 'Not a JPEG');
  const frameHeaders = [];
  let marker = reader.readUnsigned(2);
  while (marker !== START_OF_SCAN) {
    const segment = reader.readBytes(reader.readUnsigned(2) - 2);
    if (FRAME_MARKERS.includes(marker)) {
      frameHeaders.push(segment);
    } else {
      assertValid(isSkippableMarker(marker), 'Unsupported JPEG marker');
    }
    marker = reader.readUnsigned(2);
  }
  return frameHeaders;
}

function isValidSide(sidePx) {
  return sidePx > 0 && sidePx <= MAX_RECEIVED_THUMBNAIL_SIDE_PX;
}

export function computeThumbnailHash(bytes) {
  return bytesToHex(sha256(bytes).subarray(0, THUMBNAIL_HASH_BYTES));
}

/** Returns whether `bytes` is the thumbnail that `summary` announces. */
export function isThumbnailOfSummary(bytes, summary) {
  return (
    bytes.length === summary.thumbnailLength &&
    computeThumbnailHash(bytes) === summary.thumbnailHash
  );
}

/**
 * Returns the JPEG `bytes` as base64, or throws a `ProtocolError`.
 * The dimension check keeps a small file from making the platform allocate a large bitmap.
 */
export function decodeThumbnail(bytes) {
  const frameHeaders = readFrameHeaders(bytes);
  assertValid(frameHeaders.length === 1, 'JPEG must have one frame header');
  const reader = createByteReader(frameHeaders[0]);
  const samplePrecision = reader.readUnsigned(1);
  const heightPx = reader.readUnsigned(2);
  const widthPx = reader.readUnsigned(2);
  assertValid(samplePrecision === 8, 'JPEG sample precision must be 8');
  assertValid(
    isValidSide(widthPx) && isValidSide(heightPx),
    'JPEG side is 0 or exceeds MAX_RECEIVED_THUMBNAIL_SIDE_PX',
  );
  return encodeBase64(bytes);
}
