import {createThumbnail} from '../../image/createThumbnail';

/**
 * Lets the user pick a photo from `source`, 'camera' or 'gallery', and stores nothing. Resolves
 * `{value}` with the thumbnail, or the `{error}` of `photoPicker` or `createThumbnail`.
 */
export function pickProfilePhoto(source) {
  return async (dispatch, getState, {clock, photoPicker}) => {
    const {bytes, error} = await photoPicker.pickPhoto(source);
    if (error) {
      return {error};
    }
    return createThumbnail(
      bytes,
      () => new Promise(resolve => clock.setTimeout(resolve, 0)),
    );
  };
}
