import {createPhotoPicker} from '../../src/native/createPhotoPicker';
import {createPermissionsLibraryDouble} from './doubles/permissionsLibrary';

const PHOTO_RESPONSE = {assets: [{base64: '/9j/', uri: 'file:///photo.jpg'}]};
const PHOTO_RESULT = {bytes: new Uint8Array([0xff, 0xd8, 0xff])};

/** The picker resolves its errors as responses. */
function setUpPicker({platform = 'android', response = PHOTO_RESPONSE} = {}) {
  const imagePicker = {
    launchCamera: jest.fn(async () => response),
    launchImageLibrary: jest.fn(async () => response),
  };
  const permissionsLibrary = createPermissionsLibraryDouble({platform});
  const temporaryFiles = {removeAll: jest.fn(async () => {})};
  const {pickPhoto} = createPhotoPicker({
    imagePicker,
    permissionsLibrary,
    temporaryFiles,
    platform,
  });
  return {pickPhoto, imagePicker, permissionsLibrary, temporaryFiles};
}

test.each([
  ['camera', 'launchCamera'],
  ['gallery', 'launchImageLibrary'],
])('the source %s returns the bytes from %s', async (source, methodName) => {
  const {pickPhoto, imagePicker} = setUpPicker({platform: 'ios'});

  expect(await pickPhoto(source)).toEqual(PHOTO_RESULT);
  expect(imagePicker[methodName]).toHaveBeenCalled();
});

test('asks for a scaled and re-encoded photo', async () => {
  const {pickPhoto, imagePicker} = setUpPicker();

  await pickPhoto('gallery');

  expect(imagePicker.launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 480, maxHeight: 480, quality: 0.9}),
  );
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'camera_unavailable'}, 'camera_unavailable'],
  [{errorCode: 'permission'}, 'permission_denied'],
  [{errorCode: 'others', errorMessage: 'Activity error'}, 'unreadable'],
  [{assets: []}, 'unreadable'],
  [{assets: [{uri: 'file:///photo.jpg'}]}, 'unreadable'],
])('the response %j gives the error %s', async (response, error) => {
  expect(await setUpPicker({response}).pickPhoto('camera')).toEqual({error});
});

test.each([PHOTO_RESPONSE, {didCancel: true}, {errorCode: 'others'}])(
  'removes the temporary files after the response %j',
  async response => {
    const {pickPhoto, temporaryFiles} = setUpPicker({response});

    await pickPhoto('gallery');

    expect(temporaryFiles.removeAll).toHaveBeenCalled();
  },
);

test('returns the photo when the removal fails', async () => {
  const {pickPhoto, temporaryFiles} = setUpPicker();
  temporaryFiles.removeAll.mockRejectedValue(new Error('Failed to unlink'));

  expect(await pickPhoto('gallery')).toEqual(PHOTO_RESULT);
});

test('iOS does not open the camera after a refusal', async () => {
  const {pickPhoto, imagePicker, permissionsLibrary} = setUpPicker({
    platform: 'ios',
  });
  permissionsLibrary.controls.refusedPermissions = ['CAMERA'];

  expect(await pickPhoto('camera')).toEqual({error: 'permission_denied'});
  expect(imagePicker.launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['android', 'camera'],
  ['android', 'gallery'],
  ['ios', 'gallery'],
])('%s requests no permission for the %s', async (platform, source) => {
  const {pickPhoto, permissionsLibrary} = setUpPicker({platform});

  await pickPhoto(source);

  expect(permissionsLibrary.controls.promptedPermissions).toEqual([]);
});
