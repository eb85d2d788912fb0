import {Buffer} from 'buffer';
import {decode, encode} from 'jpeg-js';
import UPNG from 'upng-js';
import {decodeBase64} from '../../src/domain/bytes';
import '../../src/image/encodeJpeg'; // Installs the global `Buffer` for jpeg-js.
import {createSeededRandom} from '../simulation/seededRandom';

const COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  black: [0, 0, 0],
  white: [255, 255, 255],
};

/** Top left, top right, bottom left and bottom right of the upright test image. */
export const UPRIGHT_COLORS = ['red', 'green', 'blue', 'black'];

/** The quadrants as a camera stores them for each EXIF orientation. */
export const STORED_COLORS_BY_ORIENTATION = [
  {orientation: 1, colors: ['red', 'green', 'blue', 'black']},
  {orientation: 2, colors: ['green', 'red', 'black', 'blue']},
  {orientation: 3, colors: ['black', 'blue', 'green', 'red']},
  {orientation: 4, colors: ['blue', 'black', 'red', 'green']},
  {orientation: 5, colors: ['red', 'blue', 'green', 'black']},
  {orientation: 6, colors: ['green', 'black', 'red', 'blue']},
  {orientation: 7, colors: ['black', 'green', 'blue', 'red']},
  {orientation: 8, colors: ['blue', 'red', 'black', 'green']},
];

/** Returns an RGBA image. `getPixel(x, y)` returns RGB, or RGB and alpha. */
export function drawImage(width, height, getPixel) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(getPixel(x, y), (y * width + x) * 4);
    }
  }
  return {data, width, height};
}

export function drawQuadrants(colorNames) {
  return drawImage(
    64,
    48,
    (x, y) => COLORS[colorNames[(y < 24 ? 0 : 2) + (x < 32 ? 0 : 1)]],
  );
}

/** Returns an image with gradients, edges and grain, which compresses like a photo. */
export function drawPhoto(width, height) {
  const random = createSeededRandom(1);
  return drawImage(width, height, (x, y) => {
    const [u, v] = [x / width, y / height];
    const edge = Math.sin(19 * u + 6 * Math.sin(11 * v)) > 0.3 ? 45 : 0;
    const brightness =
      edge + 18 * Math.sin(90 * u * v) + 40 * random.getFloat();
    return [
      120 + 50 * u + brightness,
      90 + 40 * v + brightness,
      70 + brightness,
    ];
  });
}

/** Returns an EXIF block, from its TIFF header on, with `orientation` and a GPS directory. */
export function buildExif({orientation, isLittleEndian = false}) {
  const gpsDirectoryOffset = 38;
  const latitudeOffset = 56;
  // Pairs of byte count and value. An entry is a tag, a type, a count and a value or offset.
  // prettier-ignore
  const fields = [
    [2, isLittleEndian ? 0x4949 : 0x4d4d], [2, 42], [4, 8],
    [2, 2],
    [2, 0x0112], [2, 3], [4, 1], [2, orientation], [2, 0],
    [2, 0x8825], [2, 4], [4, 1], [4, gpsDirectoryOffset],
    [4, 0],
    [2, 1],
    [2, 0x0002], [2, 5], [4, 3], [4, latitudeOffset],
    [4, 0],
    [4, 38], [4, 1], [4, 42], [4, 1], [4, 36], [4, 1],
  ];
  return Buffer.concat(
    fields.map(([byteCount, value]) => {
      const field = Buffer.alloc(byteCount);
      field.writeUIntBE(value, 0, byteCount);
      return isLittleEndian ? field.reverse() : field;
    }),
  );
}

export function buildJpeg(image, {exif, comments} = {}) {
  const exifBuffer = exif && Buffer.concat([Buffer.from('Exif\0\0'), exif]);
  return new Uint8Array(encode({...image, exifBuffer, comments}, 90).data);
}

export function buildPng({data, width, height}) {
  return new Uint8Array(UPNG.encode([data.buffer], width, height, 0));
}

export function decodeThumbnail(base64) {
  return decode(decodeBase64(base64), {useTArray: true});
}

/** Returns the name of the color at the centre of each quadrant, or null for another color. */
export function getQuadrantColors({data, width}) {
  return [
    [1, 1],
    [3, 1],
    [1, 3],
    [3, 3],
  ].map(([column, row]) => {
    const offset = (((row * width) / 4) * width + (column * width) / 4) * 4;
    const isMatch = name =>
      COLORS[name].every(
        (value, channel) => Math.abs(data[offset + channel] - value) < 24,
      );
    return Object.keys(COLORS).find(isMatch) ?? null;
  });
}
