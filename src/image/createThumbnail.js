import {encodeBase64} from '../domain/bytes';
import {MAX_THUMBNAIL_BYTES, THUMBNAIL_SIDE_PX} from '../domain/limits';
import {decodeImage} from './decodeImage';
import {encodeJpegWithinLimit} from './encodeJpeg';
import {resizeToSquare} from './resizeToSquare';

/** Below quality 35, a smaller image looks better. The last format fits any image. */
const THUMBNAIL_FORMATS = [
  {sidePx: THUMBNAIL_SIDE_PX, minQuality: 35},
  {sidePx: 128, minQuality: 35},
  {sidePx: 96, minQuality: 1},
];

/**
 * Converts the JPEG or PNG file `bytes` to an upright, square JPEG without metadata, of
 * at most `MAX_THUMBNAIL_BYTES`. Resolves to `{value}` in base64, or to
 * `{error: 'unsupported_format' | 'corrupt' | 'too_large'}`.
 * Awaits `yieldControl()` before each step, so that the screen can update.
 */
export async function createThumbnail(bytes, yieldControl) {
  await yieldControl();
  const {image, error} = decodeImage(bytes);
  if (error) {
    return {error};
  }
  for (const {sidePx, minQuality} of THUMBNAIL_FORMATS) {
    await yieldControl();
    const jpeg = await encodeJpegWithinLimit(resizeToSquare(image, sidePx), {
      maxBytes: MAX_THUMBNAIL_BYTES,
      minQuality,
      yieldControl,
    });
    if (jpeg) {
      return {value: encodeBase64(jpeg)};
    }
  }
  return {error: 'too_large'};
}
