import fc from 'fast-check';
import {decodeBase64} from '../../src/domain/bytes';
import {MAX_THUMBNAIL_BYTES} from '../../src/domain/limits';
import {createThumbnail} from '../../src/image/createThumbnail';
import {createSeededRandom} from '../simulation/seededRandom';
import {
  buildExif,
  buildJpeg,
  buildPng,
  decodeThumbnail,
  drawImage,
  drawPhoto,
  drawQuadrants,
  getQuadrantColors,
  STORED_COLORS_BY_ORIENTATION,
  UPRIGHT_COLORS,
} from './imageFixtures';
import {assemblePng, buildChunk, TRUECOLOR} from './pngFixtures';

const quadrantJpeg = buildJpeg(drawQuadrants(UPRIGHT_COLORS));
const quadrantPng = buildPng(drawQuadrants(UPRIGHT_COLORS));

function convertFile(bytes) {
  return createThumbnail(bytes, async () => {});
}

async function convertAndDecode(bytes) {
  return decodeThumbnail((await convertFile(bytes)).value);
}

async function getThumbnailColors(bytes) {
  return getQuadrantColors(await convertAndDecode(bytes));
}

describe('size', () => {
  test.each([
    [240, 180],
    [180, 240],
    [1, 1],
  ])('turns %i × %i pixels into 160 × 160', async (width, height) => {
    const thumbnail = await convertAndDecode(
      buildJpeg(drawImage(width, height, () => [9, 9, 9])),
    );

    expect(thumbnail).toMatchObject({width: 160, height: 160});
  });

  test('uses most of the byte limit for a detailed photo', async () => {
    const {value} = await convertFile(buildJpeg(drawPhoto(240, 180)));

    expect(decodeBase64(value).length / MAX_THUMBNAIL_BYTES).toBeCloseTo(
      0.95,
      1,
    );
  });

  test('fits random noise into the byte limit', async () => {
    const random = createSeededRandom(1);

    const {value} = await convertFile(
      buildJpeg(drawImage(160, 160, () => random.getBytes(3))),
    );

    expect(decodeBase64(value).length).toBeLessThanOrEqual(MAX_THUMBNAIL_BYTES);
  });

  test('crops the central square', async () => {
    const image = drawImage(96, 32, x =>
      x >= 32 && x < 64 ? [0, 0, 255] : [255, 0, 0],
    );

    expect(await getThumbnailColors(buildPng(image))).toEqual([
      'blue',
      'blue',
      'blue',
      'blue',
    ]);
  });

  test('averages fine stripes to gray', async () => {
    const image = drawImage(320, 320, x =>
      x % 2 ? [0, 0, 0] : [255, 255, 255],
    );

    const {data} = await convertAndDecode(buildPng(image));

    expect(Math.abs(data[0] - 128)).toBeLessThan(3);
  });
});

describe('EXIF', () => {
  test.each(STORED_COLORS_BY_ORIENTATION)(
    'turns orientation $orientation upright',
    async ({orientation, colors}) => {
      const jpeg = buildJpeg(drawQuadrants(colors), {
        exif: buildExif({orientation}),
      });

      expect(await getThumbnailColors(jpeg)).toEqual(UPRIGHT_COLORS);
    },
  );

  test('reads a little-endian orientation', async () => {
    const {orientation, colors} = STORED_COLORS_BY_ORIENTATION[5];
    const exif = buildExif({orientation, isLittleEndian: true});

    expect(
      await getThumbnailColors(buildJpeg(drawQuadrants(colors), {exif})),
    ).toEqual(UPRIGHT_COLORS);
  });

  test('reads the orientation of a PNG', async () => {
    const extraChunks = [buildChunk('eXIf', buildExif({orientation: 3}))];
    const png = assemblePng({
      width: 2,
      height: 2,
      rows: [
        [255, 0],
        [0, 0],
      ],
      extraChunks,
    });

    expect(await getThumbnailColors(png)).toEqual([
      'black',
      'black',
      'black',
      'white',
    ]);
  });

  test.each([
    ['an orientation out of range', buildExif({orientation: 9})],
    ['a truncated block', buildExif({orientation: 6}).subarray(0, 14)],
  ])('treats %s as upright', async (title, exif) => {
    const jpeg = buildJpeg(drawQuadrants(UPRIGHT_COLORS), {exif});

    expect(await getThumbnailColors(jpeg)).toEqual(UPRIGHT_COLORS);
  });

  test('gives the same bytes with and without GPS tags and comments', async () => {
    const taggedJpeg = buildJpeg(drawQuadrants(UPRIGHT_COLORS), {
      exif: buildExif({orientation: 1}),
      comments: ['Taken at home'],
    });

    expect(await convertFile(taggedJpeg)).toEqual(
      await convertFile(quadrantJpeg),
    );
  });
});

describe('PNG', () => {
  test('keeps the colors of an indexed image', async () => {
    expect(await getThumbnailColors(quadrantPng)).toEqual(UPRIGHT_COLORS);
  });

  test('shows white in place of transparent pixels', async () => {
    const image = drawImage(32, 32, x => [255, 0, 0, x < 16 ? 0 : 255]);

    expect(await getThumbnailColors(buildPng(image))).toEqual([
      'white',
      'red',
      'white',
      'red',
    ]);
  });

  test('reads 16 bits a channel', async () => {
    const png = assemblePng({
      width: 1,
      height: 1,
      bitDepth: 16,
      colorType: TRUECOLOR,
      rows: [[0, 0, 255, 255, 0, 0]],
    });

    expect(await getThumbnailColors(png)).toEqual([
      'green',
      'green',
      'green',
      'green',
    ]);
  });

  test('reads 1-bit rows that do not fill their last byte', async () => {
    const png = assemblePng({
      width: 2,
      height: 2,
      bitDepth: 1,
      rows: [[0b10000000], [0b01000000]],
    });

    expect(await getThumbnailColors(png)).toEqual([
      'white',
      'black',
      'black',
      'white',
    ]);
  });

  test('uses the still image of an animation', async () => {
    const extraChunks = [buildChunk('acTL', [0, 0, 0, 2, 0, 0, 0, 0])];
    const png = assemblePng({width: 1, height: 1, rows: [[255]], extraChunks});

    expect(await getThumbnailColors(png)).toEqual([
      'white',
      'white',
      'white',
      'white',
    ]);
  });
});

describe('refusals', () => {
  test.each([
    ['GIF', 'GIF89a'],
    ['WebP', 'RIFF\0\0\0\0WEBP'],
    ['HEIC', '\0\0\0\x18ftypheic'],
  ])('refuses %s as unsupported', async (format, header) => {
    expect(await convertFile(Buffer.from(header))).toEqual({
      error: 'unsupported_format',
    });
  });

  test.each([
    ['an empty file', new Uint8Array()],
    ['a truncated JPEG', quadrantJpeg.slice(0, -100)],
    ['a truncated PNG', quadrantPng.slice(0, -20)],
    [
      'a PNG with empty rows',
      assemblePng({width: 0, height: 2 ** 31, rows: []}),
    ],
    [
      'a PNG with missing rows',
      assemblePng({width: 2, height: 3, rows: [[0, 0]]}),
    ],
  ])('refuses %s as corrupt', async (title, bytes) => {
    expect(await convertFile(bytes)).toEqual({error: 'corrupt'});
  });

  test('refuses a JPEG that declares 12 megapixels', async () => {
    const jpeg = Buffer.from(quadrantJpeg);
    const frameHeaderOffset = jpeg.indexOf('ffc0', 'hex');
    jpeg.writeUInt16BE(3000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(4000, frameHeaderOffset + 7);

    expect(await convertFile(jpeg)).toEqual({error: 'too_large'});
  });

  test('refuses a PNG that declares 12 megapixels', async () => {
    const png = assemblePng({width: 4000, height: 3000, rows: []});

    expect(await convertFile(png)).toEqual({error: 'too_large'});
  });

  test('refuses a file above 8 MB', async () => {
    const jpeg = Buffer.concat([quadrantJpeg], 8 * 1024 * 1024 + 1);

    expect(await convertFile(jpeg)).toEqual({error: 'too_large'});
  });

  test.each([
    ['JPEG', quadrantJpeg],
    ['PNG', quadrantPng],
  ])('never rejects for a %s with one altered byte', async (format, file) => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(file.length - 1),
        fc.nat(255),
        async (index, byte) => {
          await expect(
            convertFile(file.with(index, byte)),
          ).resolves.toBeDefined();
        },
      ),
      {seed: 1, numRuns: 15},
    );
  });
});

test('yields before decoding, before resizing and before encoding', async () => {
  const yieldControl = jest.fn();

  await createThumbnail(quadrantJpeg, yieldControl);

  expect(yieldControl).toHaveBeenCalledTimes(3);
});
