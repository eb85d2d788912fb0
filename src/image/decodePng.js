import {Buffer} from 'buffer';
import UPNG from 'upng-js';
import {readExifOrientation} from './exifOrientation';

export const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

const PIXEL_CHUNK_TYPES = ['PLTE', 'tRNS', 'IDAT', 'IEND'];
const CHUNK_HEADER_BYTES = 8;
const CHUNK_CRC_BYTES = 4;
const CHANNEL_COUNT_BY_COLOR_TYPE = {0: 1, 2: 3, 3: 1, 4: 2, 6: 4};
const WHITE = 255;

/**
 * Returns the chunks of `file` up to IEND. Throws a `RangeError` if the file ends earlier.
 * On Hermes, `Buffer.slice` returns a `Buffer` and `Buffer.subarray` does not.
 */
function readChunks(file) {
  const chunks = [];
  let offset = PNG_SIGNATURE.length;
  while (chunks[chunks.length - 1]?.type !== 'IEND') {
    const dataStart = offset + CHUNK_HEADER_BYTES;
    const dataEnd = dataStart + file.readUInt32BE(offset);
    chunks.push({
      type: file.toString('latin1', offset + 4, dataStart),
      data: file.slice(dataStart, dataEnd),
      bytes: file.slice(offset, dataEnd + CHUNK_CRC_BYTES),
    });
    offset = dataEnd + CHUNK_CRC_BYTES;
  }
  return chunks;
}

function compositeOverWhite(data) {
  for (let index = 0; index < data.length; index += 4) {
    const alpha = data[index + 3];
    if (alpha !== 255) {
      const opacity = alpha / 255;
      const background = WHITE * (1 - opacity);
      data[index] = data[index] * opacity + background;
      data[index + 1] = data[index + 1] * opacity + background;
      data[index + 2] = data[index + 2] * opacity + background;
      data[index + 3] = 255;
    }
  }
}

/** Returns the result of `decodeImage` for a PNG file. Throws if `bytes` is malformed. */
export function decodePng(bytes, maxPixelCount) {
  const [header, ...chunks] = readChunks(Buffer.from(bytes));
  const width = header.data.readUInt32BE(0);
  const height = header.data.readUInt32BE(4);
  if (header.type !== 'IHDR' || width * height === 0) {
    return {error: 'corrupt'};
  }
  if (width * height > maxPixelCount) {
    return {error: 'too_large'};
  }

  // UPNG loops forever on a malformed text chunk and decodes every frame of an
  // animation, so it receives only the chunks of the still image.
  const pixelChunks = chunks.filter(chunk =>
    PIXEL_CHUNK_TYPES.includes(chunk.type),
  );
  const png = UPNG.decode(
    Buffer.concat([
      Buffer.from(PNG_SIGNATURE),
      header.bytes,
      ...pixelChunks.map(chunk => chunk.bytes),
    ]),
  );
  // Below 8 bits a pixel, rows are padded to whole bytes, which UPNG ignores for grayscale.
  const pixelsPerByte = Math.max(1, 8 / png.depth);
  const rowLength = Math.ceil(width / pixelsPerByte) * pixelsPerByte;
  const bitCount =
    rowLength * height * png.depth * CHANNEL_COUNT_BY_COLOR_TYPE[png.ctype];
  const hasEveryRow = png.data.length * 8 >= bitCount;
  if (!hasEveryRow) {
    return {error: 'corrupt'};
  }
  const data = new Uint8ClampedArray(
    UPNG.toRGBA8({...png, width: rowLength})[0],
  );
  compositeOverWhite(data);

  const exifChunk = chunks.find(chunk => chunk.type === 'eXIf');
  const orientation = readExifOrientation(exifChunk?.data);
  return {image: {data, width, height, rowLength, orientation}};
}
