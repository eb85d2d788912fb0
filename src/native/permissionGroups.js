/**
 * A group is one row of the Permissions screen: `{id, isRequired, check(), request()}`.
 * `check` and `request` resolve 'granted', 'not_asked' or 'denied'.
 */

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

function createAndroidGroups(library, apiLevel) {
  const {ANDROID} = library.PERMISSIONS;
  const isGranted = result => result === library.RESULTS.GRANTED;
  const hasBluetoothPermissions = apiLevel >= ANDROID_12_API_LEVEL;

  /** A check cannot tell a refusal from 'not_asked' on Android, so the store remembers refusals. */
  function createGroup({id, isRequired = false, checkGrant, requestGrant}) {
    return {
      id,
      isRequired,
      check: async () => ((await checkGrant()) ? 'granted' : 'not_asked'),
      request: async () => ((await requestGrant()) ? 'granted' : 'denied'),
    };
  }

  /** Requests `permissions` in one dialog. The grant depends on `essentialPermissions` alone. */
  function createGrantFunctions(
    permissions,
    essentialPermissions = permissions,
  ) {
    const hasGrant = results =>
      essentialPermissions.every(permission => isGranted(results[permission]));
    return {
      checkGrant: () => library.checkMultiple(permissions).then(hasGrant),
      requestGrant: () => library.requestMultiple(permissions).then(hasGrant),
    };
  }

  const groups = [
    {
      id: 'bluetooth',
      isRequired: true,
      // Before Android 12, Bluetooth access is granted at installation.
      ...createGrantFunctions(
        hasBluetoothPermissions
          ? [
              ANDROID.BLUETOOTH_SCAN,
              ANDROID.BLUETOOTH_ADVERTISE,
              ANDROID.BLUETOOTH_CONNECT,
            ]
          : [],
      ),
    },
    {
      id: 'location',
      // Before Android 12, scanning needs precise location. Later, approximate location suffices
      // for a meeting position.
      isRequired: !hasBluetoothPermissions,
      ...createGrantFunctions(
        [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        hasBluetoothPermissions
          ? [ANDROID.ACCESS_COARSE_LOCATION]
          : [ANDROID.ACCESS_FINE_LOCATION],
      ),
    },
    apiLevel >= ANDROID_13_API_LEVEL && {
      id: 'nearbyWifi',
      ...createGrantFunctions([ANDROID.NEARBY_WIFI_DEVICES]),
    },
    {
      id: 'notifications',
      checkGrant: async () =>
        isGranted((await library.checkNotifications()).status),
      requestGrant: async () =>
        isGranted((await library.requestNotifications()).status),
    },
  ];
  return groups.filter(Boolean).map(createGroup);
}

function createIosGroups(library) {
  const {PERMISSIONS, RESULTS} = library;

  function convertResult(result) {
    if (result === RESULTS.GRANTED || result === RESULTS.LIMITED) {
      return 'granted';
    }
    // On iOS the library's DENIED means "not determined"; a refusal is BLOCKED.
    return result === RESULTS.DENIED ? 'not_asked' : 'denied';
  }

  function createGroup(id, isRequired, permission) {
    const check = () => library.check(permission).then(convertResult);
    return {
      id,
      isRequired,
      check,
      // With Bluetooth off, `request` resolves UNAVAILABLE even after a grant. `check` is accurate.
      request: () => library.request(permission).then(check),
    };
  }

  const convertResponse = response => convertResult(response.status);
  return [
    createGroup('bluetooth', true, PERMISSIONS.IOS.BLUETOOTH),
    createGroup('location', false, PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
    {
      id: 'notifications',
      isRequired: false,
      check: () => library.checkNotifications().then(convertResponse),
      request: () =>
        library.requestNotifications(['alert', 'sound']).then(convertResponse),
    },
  ];
}

/** Returns the groups of this OS version. `library` is react-native-permissions. */
export function createPermissionGroups({library, platform, apiLevel}) {
  return platform === 'ios'
    ? createIosGroups(library)
    : createAndroidGroups(library, apiLevel);
}
