const BYTES_PER_PIXEL = 4;

/** For each EXIF orientation: the steps that turn the stored pixels upright, in this order. */
const TRANSFORMS = {
  1: {flipsColumns: false, flipsRows: false, transposes: false},
  2: {flipsColumns: true, flipsRows: false, transposes: false},
  3: {flipsColumns: true, flipsRows: true, transposes: false},
  4: {flipsColumns: false, flipsRows: true, transposes: false},
  5: {flipsColumns: false, flipsRows: false, transposes: true},
  6: {flipsColumns: false, flipsRows: true, transposes: true},
  7: {flipsColumns: true, flipsRows: true, transposes: true},
  8: {flipsColumns: true, flipsRows: false, transposes: true},
};

/**
 * Divides the central `cropLength` pixels of one source axis into `sidePx` spans. A span
 * has the byte `offsets` of the pixels that it covers and their `weights`, which sum to 1.
 */
function createSpans({
  sourceLength,
  cropLength,
  sidePx,
  strideBytes,
  isFlipped,
}) {
  const cropStart = Math.floor((sourceLength - cropLength) / 2);
  const spans = Array.from({length: sidePx}, (_, index) => {
    const start = (index * cropLength) / sidePx;
    const end = ((index + 1) * cropLength) / sidePx;
    const offsets = [];
    const weights = [];
    for (let pixel = Math.floor(start); pixel < end; pixel++) {
      offsets.push((cropStart + pixel) * strideBytes);
      weights.push(
        (Math.min(end, pixel + 1) - Math.max(start, pixel)) / (end - start),
      );
    }
    return {offsets, weights};
  });
  return isFlipped ? spans.reverse() : spans;
}

function writeAveragePixel(source, xSpan, ySpan, target, targetOffset) {
  const {offsets, weights} = xSpan;
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let y = 0; y < ySpan.offsets.length; y++) {
    const yOffset = ySpan.offsets[y];
    const yWeight = ySpan.weights[y];
    for (let x = 0; x < offsets.length; x++) {
      const offset = yOffset + offsets[x];
      const weight = yWeight * weights[x];
      red += source[offset] * weight;
      green += source[offset + 1] * weight;
      blue += source[offset + 2] * weight;
    }
  }
  target[targetOffset] = red;
  target[targetOffset + 1] = green;
  target[targetOffset + 2] = blue;
}

/**
 * Returns the central square of the decoded `image`, upright and area-averaged to
 * `sidePx`, as `{data, width, height}` in RGBA. No metadata of `image` is copied.
 */
export function resizeToSquare(image, sidePx) {
  const {flipsColumns, flipsRows, transposes} = TRANSFORMS[image.orientation];
  const cropLength = Math.min(image.width, image.height);
  const columnSpans = createSpans({
    sourceLength: image.width,
    cropLength,
    sidePx,
    strideBytes: BYTES_PER_PIXEL,
    isFlipped: flipsColumns,
  });
  const rowSpans = createSpans({
    sourceLength: image.height,
    cropLength,
    sidePx,
    strideBytes: BYTES_PER_PIXEL * image.rowLength,
    isFlipped: flipsRows,
  });
  const [xSpans, ySpans] = transposes
    ? [rowSpans, columnSpans]
    : [columnSpans, rowSpans];

  const data = new Uint8ClampedArray(sidePx * sidePx * BYTES_PER_PIXEL).fill(
    255,
  );
  for (let y = 0; y < sidePx; y++) {
    for (let x = 0; x < sidePx; x++) {
      const offset = (y * sidePx + x) * BYTES_PER_PIXEL;
      writeAveragePixel(image.data, xSpans[x], ySpans[y], data, offset);
    }
  }
  return {data, width: sidePx, height: sidePx};
}
