import {encodeBase64} from '../../src/domain/bytes';
import {buildJpeg, drawImage} from '../image/imageFixtures';

const SIDE_PX = 16;

/** Returns a small valid thumbnail. Different `shade` values, 0 to 255, give different photos. */
export function buildThumbnail(shade = 0) {
  return encodeBase64(
    buildJpeg(
      drawImage(SIDE_PX, SIDE_PX, () => [shade, 128, 255 - shade, 255]),
    ),
  );
}
