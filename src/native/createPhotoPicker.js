import {decodeBase64} from '../domain/bytes';
import {THUMBNAIL_SIDE_PX} from '../domain/limits';

const MAX_PHOTO_SIDE_PX = 3 * THUMBNAIL_SIDE_PX;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  cameraType: 'front',
  includeBase64: true,
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  // A quality below 1 makes the picker convert HEIC and WebP to JPEG.
  quality: 0.9,
};

const ERROR_BY_PICKER_CODE = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
};

function convertResponse({didCancel, errorCode, assets}) {
  if (didCancel) {
    return {error: 'cancelled'};
  }
  const base64 = assets?.[0]?.base64;
  return base64
    ? {bytes: decodeBase64(base64)}
    : {error: ERROR_BY_PICKER_CODE[errorCode] ?? 'unreadable'};
}

/**
 * Creates the `photoPicker` service from react-native-image-picker and react-native-permissions.
 * The bytes can still hold the photo's metadata, so only a thumbnail made from them may be stored.
 */
export function createPhotoPicker({
  imagePicker,
  permissionsLibrary,
  temporaryFiles,
  platform,
}) {
  async function launchCamera() {
    // Android's camera app needs no permission. On iOS the picker does not check it, and shows a
    // black viewfinder after a refusal.
    if (platform === 'ios') {
      const {PERMISSIONS, RESULTS} = permissionsLibrary;
      const result = await permissionsLibrary.request(PERMISSIONS.IOS.CAMERA);
      if (result === RESULTS.UNAVAILABLE) {
        return {error: 'camera_unavailable'};
      }
      if (result !== RESULTS.GRANTED) {
        return {error: 'permission_denied'};
      }
    }
    return convertResponse(await imagePicker.launchCamera(PICKER_OPTIONS));
  }

  async function launchGallery() {
    return convertResponse(
      await imagePicker.launchImageLibrary(PICKER_OPTIONS),
    );
  }

  return {
    async pickPhoto(source) {
      try {
        return await (source === 'camera' ? launchCamera() : launchGallery());
      } catch {
        return {error: 'unreadable'};
      } finally {
        // A failure does not affect the picked photo, and the next start retries the removal.
        await temporaryFiles.removeAll().catch(() => {});
      }
    },
  };
}
