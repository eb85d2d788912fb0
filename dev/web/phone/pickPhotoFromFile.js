// The options that the phone's picker is called with.
const MAX_SIDE_PX = 480;
const JPEG_QUALITY = 0.9;

/** Resolves the chosen file, or null if the dialog is dismissed. */
function chooseFile(source) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  if (source === 'camera') {
    input.capture = 'user';
  }
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** As on the phone, the image is scaled to fit, a PNG stays a PNG, and the rest become JPEG. */
async function scaleImage(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
}

/** The `photoPicker.pickPhoto` of the preview. */
export async function pickPhotoFromFile(source) {
  const file = await chooseFile(source);
  if (!file) {
    return {error: 'cancelled'};
  }
  try {
    return {bytes: await scaleImage(file)};
  } catch {
    return {error: 'unreadable'};
  }
}
