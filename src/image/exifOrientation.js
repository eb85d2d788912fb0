const UPRIGHT = 1;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;

function findOrientationValue(view) {
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian);
    }
  }
  return UPRIGHT;
}

/**
 * Returns the orientation (1 to 8) in the EXIF block `tiffBytes`, which starts at its
 * TIFF header. A missing or malformed block counts as upright.
 */
export function readExifOrientation(tiffBytes) {
  if (!tiffBytes) {
    return UPRIGHT;
  }
  try {
    const value = findOrientationValue(
      new DataView(tiffBytes.buffer, tiffBytes.byteOffset, tiffBytes.length),
    );
    return value >= 1 && value <= 8 ? value : UPRIGHT;
  } catch {
    return UPRIGHT;
  }
}
