import {decode} from 'jpeg-js';
import {readExifOrientation} from './exifOrientation';

export const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Returns the result of `decodeImage` for a JPEG file. Throws if `bytes` is malformed. */
export function decodeJpeg(bytes, maxPixelCount) {
  try {
    const {data, width, height, exifBuffer} = decode(bytes, {
      useTArray: true,
      maxResolutionInMP: maxPixelCount / 1e6,
    });
    if (data.length === 0) {
      return {error: 'corrupt'};
    }
    // `exifBuffer` starts with one padding byte before the TIFF header.
    const orientation = readExifOrientation(exifBuffer?.subarray(1));
    return {image: {data, width, height, rowLength: width, orientation}};
  } catch (error) {
    if (error.message.startsWith('maxResolutionInMP')) {
      return {error: 'too_large'};
    }
    throw error;
  }
}
