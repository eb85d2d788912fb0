import {createPermissionGroups} from './permissionGroups';

/**
 * Creates the `permissions` service from react-native-permissions and React Native's `Linking`.
 * `apiLevel` applies to Android only.
 */
export function createPermissions({
  permissionsLibrary,
  Linking,
  platform,
  apiLevel,
}) {
  const groups = createPermissionGroups({
    library: permissionsLibrary,
    platform,
    apiLevel,
  });

  return {
    checkAll: () =>
      Promise.all(
        groups.map(async ({id, isRequired, check}) => ({
          id,
          isRequired,
          status: await check(),
        })),
      ),

    async request(id) {
      const status = await groups.find(group => group.id === id).request();
      return status === 'granted' ? 'granted' : 'denied';
    },

    openSettings: () => permissionsLibrary.openSettings(),

    // iOS has no public link to the Location Services switch.
    openLocationSettings: () =>
      platform === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : permissionsLibrary.openSettings(),
  };
}
