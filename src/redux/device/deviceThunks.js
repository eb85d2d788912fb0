import {getFieldUrl} from '../../domain/fieldLink';
import {ignoreServiceError} from '../ignoreServiceError';
import {
  deviceChanged,
  permissionDenied,
  permissionsChecked,
  selectIsPermissionGranted,
} from './deviceSlice';

function readDeviceState() {
  return async (dispatch, getState, {permissions, radio}) => {
    dispatch(permissionsChecked(await permissions.checkAll()));
    if (selectIsPermissionGranted(getState(), 'bluetooth')) {
      dispatch(
        deviceChanged({bluetoothState: await radio.getBluetoothState()}),
      );
    }
  };
}

/**
 * Reads the permissions, and the Bluetooth state if reading it cannot raise a system prompt.
 * Never rejects: a value that cannot be read stays as it was until the next refresh.
 */
export function refreshDevice() {
  return dispatch => dispatch(readDeviceState()).catch(ignoreServiceError);
}

/** Resolves 'granted' or 'denied'. */
export function requestPermission(permissionId) {
  return async (dispatch, getState, {permissions}) => {
    const status = await permissions.request(permissionId);
    if (status === 'denied') {
      dispatch(permissionDenied(permissionId));
    }
    await dispatch(refreshDevice());
    return status;
  };
}

export function openSystemSettings() {
  return (dispatch, getState, {permissions}) => permissions.openSettings();
}

export function openLocationSettings() {
  return (dispatch, getState, {permissions}) =>
    permissions.openLocationSettings();
}

/** Resolves false when the platform has no prompt, so the screen must show instructions. */
export function requestBluetoothEnable() {
  return (dispatch, getState, {radio}) => radio.requestBluetoothEnable();
}

/** Resolves `{}`, or `{error}` with 'offline' or 'no_handler'. */
export function openUrl(url) {
  return async (dispatch, getState, {connectivity, linking}) => {
    if (!(await connectivity.isOnline())) {
      return {error: 'offline'};
    }
    try {
      await linking.openUrl(url);
      return {};
    } catch {
      return {error: 'no_handler'};
    }
  };
}

/** Opens the link of a card's `field`, and resolves as `openUrl` does. */
export function openFieldLink(field) {
  return async dispatch => {
    const url = getFieldUrl(field);
    return url === null ? {error: 'no_handler'} : dispatch(openUrl(url));
  };
}

export function copyText(text) {
  return (dispatch, getState, {clipboard}) => clipboard.copyText(text);
}

/** `kind` is 'selection', 'success', 'warning' or 'buzz'. */
export function triggerHaptic(kind) {
  return (dispatch, getState, {haptics}) => haptics.trigger(kind);
}
