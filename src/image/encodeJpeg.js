import {Buffer} from 'buffer';
import {encode} from 'jpeg-js';

// jpeg-js returns its output through the global `Buffer`, which only Node defines.
globalThis.Buffer ??= Buffer;

/** A higher quality costs transfer time and shows no difference at thumbnail size. */
const MAX_QUALITY = 80;
/** The search ends at a file that fills this share of the limit. */
const MIN_FILL_RATIO = 0.92;
const TARGET_FILL_RATIO = 0.97;
/** In photos, the file size falls with about this power of the quantization scale. */
const SIZE_EXPONENT = 0.5;

/** JPEG encoders derive the scale of their quantization tables from the quality. */
function toQuantizationScale(quality) {
  return quality < 50 ? 5000 / quality : 200 - 2 * quality;
}

function toQuality(scale) {
  return Math.floor(scale > 100 ? 5000 / scale : (200 - scale) / 2);
}

/** Returns the expected quality for `targetBytes`, given that `quality` took `byteCount`. */
function estimateQuality(quality, byteCount, targetBytes) {
  const scaleFactor = (byteCount / targetBytes) ** (1 / SIZE_EXPONENT);
  return toQuality(toQuantizationScale(quality) * scaleFactor);
}

/**
 * Resolves to the RGBA `image` as a JPEG of nearly the highest quality that fits
 * `maxBytes`, or to null if `minQuality` does not fit. An interpolation search needs
 * about two encodes where a binary search needs six; `yieldControl()` precedes each.
 */
export async function encodeJpegWithinLimit(
  image,
  {maxBytes, minQuality, yieldControl},
) {
  let bestJpeg = null;
  let lowQuality = minQuality;
  let highQuality = MAX_QUALITY;
  let estimate = MAX_QUALITY;
  while (lowQuality <= highQuality) {
    await yieldControl();
    const quality = Math.min(Math.max(estimate, lowQuality), highQuality);
    const jpeg = encode(image, quality).data;
    if (jpeg.length > maxBytes) {
      highQuality = quality - 1;
    } else if (jpeg.length >= maxBytes * MIN_FILL_RATIO) {
      return jpeg;
    } else {
      bestJpeg = jpeg;
      lowQuality = quality + 1;
    }
    estimate = estimateQuality(
      quality,
      jpeg.length,
      maxBytes * TARGET_FILL_RATIO,
    );
  }
  return bestJpeg;
}
