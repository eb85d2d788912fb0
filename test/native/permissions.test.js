import {createPermissions} from '../../src/native/createPermissions';
import {createPermissionsLibraryDouble} from './doubles/permissionsLibrary';

const IOS = {platform: 'ios'};
const ANDROID_11 = {platform: 'android', apiLevel: 30};
const ANDROID_12 = {platform: 'android', apiLevel: 31};
const ANDROID_13 = {platform: 'android', apiLevel: 33};

function setUpPermissions(system) {
  const permissionsLibrary = createPermissionsLibraryDouble(system);
  const Linking = {sendIntent: jest.fn(async () => {})};
  const permissions = createPermissions({
    permissionsLibrary,
    Linking,
    ...system,
  });
  const getStatus = async id =>
    (await permissions.checkAll()).find(row => row.id === id).status;
  const {controls, openSettings} = permissionsLibrary;
  return {permissions, getStatus, controls, openSettings, Linking};
}

test.each([
  [ANDROID_11, {bluetooth: true, location: true, notifications: false}],
  [ANDROID_12, {bluetooth: true, location: false, notifications: false}],
  [
    ANDROID_13,
    {bluetooth: true, location: false, nearbyWifi: false, notifications: false},
  ],
  [IOS, {bluetooth: true, location: false, notifications: false}],
])('%j has the rows and requirements %j', async (system, expectedRows) => {
  const rows = await setUpPermissions(system).permissions.checkAll();

  expect(rows.map(row => [row.id, row.isRequired])).toEqual(
    Object.entries(expectedRows),
  );
});

describe.each([ANDROID_13, IOS])('on %j', system => {
  test('every row starts as not asked', async () => {
    const rows = await setUpPermissions(system).permissions.checkAll();

    expect(rows.filter(row => row.status !== 'not_asked')).toEqual([]);
  });

  test('checking shows no prompt', async () => {
    const {permissions, controls} = setUpPermissions(system);

    await permissions.checkAll();

    expect(controls.promptedPermissions).toEqual([]);
  });

  test.each(['bluetooth', 'location', 'notifications'])(
    '%s reads as granted after an accepted request',
    async id => {
      const {permissions, getStatus} = setUpPermissions(system);

      expect(await permissions.request(id)).toBe('granted');
      expect(await getStatus(id)).toBe('granted');
    },
  );

  test('a refused request resolves denied', async () => {
    const {permissions, controls} = setUpPermissions(system);
    controls.refusedPermissions = ['NOTIFICATIONS'];

    expect(await permissions.request('notifications')).toBe('denied');
  });

  test('a grant in the system settings replaces a refusal', async () => {
    const {permissions, getStatus, controls} = setUpPermissions(system);
    controls.refusedPermissions = ['NOTIFICATIONS'];
    await permissions.request('notifications');

    controls.grantByPermission.set('NOTIFICATIONS', true);

    expect(await getStatus('notifications')).toBe('granted');
  });
});

test('Bluetooth is granted without a prompt on Android 11', async () => {
  const {getStatus} = setUpPermissions(ANDROID_11);

  expect(await getStatus('bluetooth')).toBe('granted');
});

test.each(['BLUETOOTH_SCAN', 'BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT'])(
  'Bluetooth is denied without %s on Android 12',
  async permission => {
    const {permissions, controls} = setUpPermissions(ANDROID_12);
    controls.refusedPermissions = [permission];

    expect(await permissions.request('bluetooth')).toBe('denied');
  },
);

test.each([
  ['denied', ANDROID_11],
  ['granted', ANDROID_12],
])('approximate location counts as %s on %j', async (status, system) => {
  const {permissions, controls} = setUpPermissions(system);
  controls.refusedPermissions = ['ACCESS_FINE_LOCATION'];

  expect(await permissions.request('location')).toBe(status);
});

test('iOS reports a refusal from an earlier run as denied', async () => {
  const {getStatus, controls} = setUpPermissions(IOS);
  controls.grantByPermission.set('BLUETOOTH', false);

  expect(await getStatus('bluetooth')).toBe('denied');
});

test('iOS reports a Bluetooth grant while Bluetooth is off', async () => {
  const {permissions, controls} = setUpPermissions(IOS);
  controls.isBluetoothOff = true;

  expect(await permissions.request('bluetooth')).toBe('granted');
});

test('Android opens the system location settings', async () => {
  const {permissions, Linking} = setUpPermissions(ANDROID_11);

  await permissions.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

test("iOS opens the app's settings in place of the location settings", async () => {
  const {permissions, openSettings} = setUpPermissions(IOS);

  await permissions.openLocationSettings();

  expect(openSettings).toHaveBeenCalled();
});
