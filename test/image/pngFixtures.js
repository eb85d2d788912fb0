import {deflateSync} from 'node:zlib';
import {PNG_SIGNATURE} from '../../src/image/decodePng';

const GRAYSCALE = 0;
export const TRUECOLOR = 2;

/** The CRC stays zero, because the decoder does not read it. */
export function buildChunk(type, data = []) {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  chunk.set(data, 8);
  return chunk;
}

/** Returns a PNG file with the unfiltered byte arrays `rows`, and `extraChunks` before them. */
export function assemblePng({
  width,
  height,
  bitDepth = 8,
  colorType = GRAYSCALE,
  rows,
  extraChunks = [],
}) {
  const header = Buffer.from([
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    0,
    bitDepth,
    colorType,
    0,
    0,
    0,
  ]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  return new Uint8Array(
    Buffer.concat([
      Buffer.from(PNG_SIGNATURE),
      buildChunk('IHDR', header),
      ...extraChunks,
      buildChunk(
        'IDAT',
        deflateSync(Buffer.from(rows.flatMap(row => [0, ...row]))),
      ),
      buildChunk('IEND'),
    ]),
  );
}
