import {createAvatar} from '@dicebear/core';
// "Notionists" by Zoish (https://heyzoish.gumroad.com/l/notionists), CC0 1.0.
import * as notionists from '@dicebear/notionists';
import {decodeBase64} from '../../../src/domain/bytes';
import {
  MAX_THUMBNAIL_BYTES,
  THUMBNAIL_SIDE_PX,
} from '../../../src/domain/limits';

const BACKGROUND_COLORS = [
  'ffe9b0',
  'cdeeee',
  'ffd9c9',
  'e7d9ff',
  'd5ecc8',
  'd3e4ff',
  'ffd6e5',
];
const JPEG_QUALITIES = [0.7, 0.55, 0.4, 0.25];

/** Resolves a base64 JPEG within the thumbnail limits. `options` are DiceBear options, with a `seed`. */
export async function drawPortrait(options) {
  const image = new Image();
  image.src = createAvatar(notionists, {
    size: THUMBNAIL_SIDE_PX,
    scale: 125,
    translateY: 4,
    backgroundColor: BACKGROUND_COLORS,
    gestureProbability: 0,
    ...options,
  }).toDataUri();
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = THUMBNAIL_SIDE_PX;
  canvas.height = THUMBNAIL_SIDE_PX;
  canvas.getContext('2d', {willReadFrequently: true}).drawImage(image, 0, 0);
  for (const quality of JPEG_QUALITIES) {
    const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
    if (decodeBase64(base64).length <= MAX_THUMBNAIL_BYTES) {
      return base64;
    }
  }
  throw new Error(`Portrait ${options.seed} exceeds MAX_THUMBNAIL_BYTES`);
}
