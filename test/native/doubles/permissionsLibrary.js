const RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  LIMITED: 'limited',
};

const MIN_API_LEVEL_BY_PERMISSION = {
  ACCESS_COARSE_LOCATION: 1,
  ACCESS_FINE_LOCATION: 1,
  BLUETOOTH_ADVERTISE: 31,
  BLUETOOTH_CONNECT: 31,
  BLUETOOTH_SCAN: 31,
  NEARBY_WIFI_DEVICES: 33,
};
const IOS_PERMISSIONS = ['BLUETOOTH', 'CAMERA', 'LOCATION_WHEN_IN_USE'];

async function mapToObject(keys, getValue) {
  const entries = keys.map(async key => [key, await getValue(key)]);
  return Object.fromEntries(await Promise.all(entries));
}

function createConstants(names) {
  return Object.fromEntries(names.map(name => [name, name]));
}

/**
 * react-native-permissions, following RNPermissionsModuleImpl.kt and the iOS handlers.
 * The user grants every prompt except those in `controls.refusedPermissions`.
 */
export function createPermissionsLibraryDouble({platform, apiLevel}) {
  const controls = {
    grantByPermission: new Map(),
    promptedPermissions: [],
    refusedPermissions: [],
    isBluetoothOff: false,
  };

  async function check(permission) {
    if (apiLevel < MIN_API_LEVEL_BY_PERMISSION[permission]) {
      return RESULTS.UNAVAILABLE;
    }
    const isGranted = controls.grantByPermission.get(permission);
    if (isGranted) {
      return RESULTS.GRANTED;
    }
    // Only iOS tells a refusal from a permission that was never requested.
    return platform === 'ios' && isGranted === false
      ? RESULTS.BLOCKED
      : RESULTS.DENIED;
  }

  async function request(permission) {
    if ((await check(permission)) === RESULTS.DENIED) {
      controls.promptedPermissions.push(permission);
      controls.grantByPermission.set(
        permission,
        !controls.refusedPermissions.includes(permission),
      );
    }
    return permission === 'BLUETOOTH' && controls.isBluetoothOff
      ? RESULTS.UNAVAILABLE
      : check(permission);
  }

  return {
    controls,
    RESULTS,
    PERMISSIONS: {
      ANDROID: createConstants(Object.keys(MIN_API_LEVEL_BY_PERMISSION)),
      IOS: createConstants(IOS_PERMISSIONS),
    },
    check,
    request,
    checkMultiple: permissions => mapToObject(permissions, check),
    requestMultiple: permissions => mapToObject(permissions, request),
    checkNotifications: async () => ({status: await check('NOTIFICATIONS')}),
    requestNotifications: async () => ({
      status: await request('NOTIFICATIONS'),
    }),
    openSettings: jest.fn(async () => {}),
  };
}
