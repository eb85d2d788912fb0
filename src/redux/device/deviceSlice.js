import {createSlice} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    platform: null,
    appVersion: null,
    isForeground: true,
    isOnline: true,
    // A `BluetoothState`, or null until the Bluetooth permission is granted.
    bluetoothState: null,
    // `{id, status, isRequired}` rows; `status` is 'granted', 'not_asked' or 'denied'.
    permissions: [],
  },
  reducers: {
    deviceChanged: (state, {payload: changes}) => ({...state, ...changes}),
    /** Android reports a denied permission as not asked, so a known denial is kept. */
    permissionsChecked(state, {payload: permissions}) {
      const deniedIds = state.permissions
        .filter(permission => permission.status === 'denied')
        .map(permission => permission.id);
      state.permissions = permissions.map(permission =>
        permission.status === 'not_asked' && deniedIds.includes(permission.id)
          ? {...permission, status: 'denied'}
          : permission,
      );
    },
    permissionDenied(state, {payload: permissionId}) {
      state.permissions.find(({id}) => id === permissionId).status = 'denied';
    },
  },
  selectors: {
    selectPlatform: state => state.platform,
    selectAppVersion: state => state.appVersion,
    selectIsForeground: state => state.isForeground,
    selectIsOnline: state => state.isOnline,
    selectBluetoothState: state => state.bluetoothState,
    selectPermissions: state => state.permissions,
    selectIsPermissionGranted: (state, permissionId) =>
      state.permissions.some(
        ({id, status}) => id === permissionId && status === 'granted',
      ),
    selectHasRequiredPermissions: state =>
      state.permissions.length > 0 &&
      state.permissions.every(
        ({isRequired, status}) => !isRequired || status === 'granted',
      ),
  },
});

export const {deviceChanged, permissionDenied, permissionsChecked} =
  deviceSlice.actions;
export const {
  selectAppVersion,
  selectBluetoothState,
  selectHasRequiredPermissions,
  selectIsForeground,
  selectIsOnline,
  selectIsPermissionGranted,
  selectPermissions,
  selectPlatform,
} = deviceSlice.selectors;
