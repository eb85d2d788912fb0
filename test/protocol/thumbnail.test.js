import {concatBytes} from '@noble/hashes/utils.js';
import {encodeBase64, encodeUtf8} from '../../src/domain/bytes';
import {encodeUnsigned} from '../../src/protocol/binary';
import {MAX_RECEIVED_THUMBNAIL_SIDE_PX} from '../../src/protocol/limits';
import {ProtocolError} from '../../src/protocol/protocolError';
import {decodeThumbnail} from '../../src/protocol/thumbnail';
import {buildJpeg} from './fixtures';

const jpeg = buildJpeg('photo');
const frameOffset = Buffer.from(jpeg).indexOf('ffc0', 'hex');
const FRAME_HEADER_BYTES = 19;

function setDimensions(widthPx, heightPx) {
  const bytes = Uint8Array.from(jpeg);
  bytes.set(encodeUnsigned(heightPx, 2), frameOffset + 5);
  bytes.set(encodeUnsigned(widthPx, 2), frameOffset + 7);
  return bytes;
}

test('a JPEG with the largest allowed sides is accepted', () => {
  const bytes = setDimensions(
    MAX_RECEIVED_THUMBNAIL_SIDE_PX,
    MAX_RECEIVED_THUMBNAIL_SIDE_PX,
  );

  expect(decodeThumbnail(bytes)).toBe(encodeBase64(bytes));
});

test.each([
  ['that is too wide', setDimensions(MAX_RECEIVED_THUMBNAIL_SIDE_PX + 1, 8)],
  ['that is too high', setDimensions(8, 65535)],
  ['that defers its height to a later marker', setDimensions(8, 0)],
  [
    'with a second frame header',
    concatBytes(
      jpeg.subarray(0, frameOffset + FRAME_HEADER_BYTES),
      setDimensions(65535, 65535).subarray(frameOffset),
    ),
  ],
  ['that ends inside its header', jpeg.subarray(0, frameOffset + 4)],
  ['with a segment length of 0', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0)],
  ['in another format', encodeUtf8('<svg/>')],
])('an image %s is rejected', (_, bytes) => {
  expect(() => decodeThumbnail(bytes)).toThrow(ProtocolError);
});
