import {RadioErrorCode} from '../../../src/domain/radio';
import {GROUP_TIMEOUT_MS} from '../../../src/native/radio/wifiDirect';
import {CREDENTIALS, createRadioScenario} from './radioScenario';

const FAILURE = {code: RadioErrorCode.WIFI_DIRECT_FAILED};
const CASTING_GROUP = {networkName: 'DIRECT-tv-Living room'};

let scenario;

beforeEach(() => {
  scenario = createRadioScenario();
});

test('is unavailable before Android 10', async () => {
  const radio = scenario.addRadio({apiLevel: 28});

  expect(await radio.wifiDirect.isAvailable()).toBe(false);
});

test.each([
  [32, 'ACCESS_FINE_LOCATION', false],
  [32, 'NEARBY_WIFI_DEVICES', true],
  [33, 'ACCESS_FINE_LOCATION', true],
  [33, 'NEARBY_WIFI_DEVICES', false],
])(
  'at API level %i without %s, availability is %s',
  async (apiLevel, permissionName, expected) => {
    const radio = scenario.addRadio({apiLevel});
    radio.doubles.phone.deniedPermissions = [
      `android.permission.${permissionName}`,
    ];

    expect(await radio.wifiDirect.isAvailable()).toBe(expected);
  },
);

test('is unavailable in the background', async () => {
  const radio = scenario.addRadio();
  radio.doubles.phone.isForeground = false;

  expect(await radio.wifiDirect.isAvailable()).toBe(false);
});

test('concurrent first calls initialize the library once', async () => {
  const {isAvailable} = scenario.addRadio().wifiDirect;

  expect(await Promise.all([isAvailable(), isAvailable()])).toEqual([
    true,
    true,
  ]);
});

test("creates no group while another app's group exists", async () => {
  const radio = scenario.addRadio();
  radio.doubles.phone.group = CASTING_GROUP;

  await expect(radio.wifiDirect.createGroup(CREDENTIALS)).rejects.toMatchObject(
    FAILURE,
  );
  await radio.wifiDirect.leaveGroup();

  expect(radio.doubles.phone.group).toBe(CASTING_GROUP);
});

test("does not remove another app's group that replaced its own", async () => {
  const radio = scenario.addRadio();
  await scenario.waitFor(radio.wifiDirect.createGroup(CREDENTIALS));
  radio.doubles.phone.group = CASTING_GROUP;

  await radio.wifiDirect.leaveGroup();

  expect(radio.doubles.phone.group).toBe(CASTING_GROUP);
});

test('removes its group from the background on Android 12', async () => {
  const radio = scenario.addRadio({apiLevel: 31});
  await scenario.waitFor(radio.wifiDirect.createGroup(CREDENTIALS));
  radio.doubles.phone.isForeground = false;

  await radio.wifiDirect.leaveGroup();

  expect(radio.controls.isInWifiDirectGroup()).toBe(false);
});

test('leaveGroup during formation leaves no timer', async () => {
  const radio = scenario.addRadio();
  radio.wifiDirect.createGroup(CREDENTIALS).catch(() => {});
  await scenario.clock.advance(100);

  await radio.wifiDirect.leaveGroup();

  expect(radio.clock.getTimerCount()).toBe(0);
});

test('leaveGroup closes the listening socket', async () => {
  const radio = scenario.addRadio();
  await scenario.waitFor(radio.wifiDirect.createGroup(CREDENTIALS));
  radio.wifiDirect.receive(100).catch(() => {});

  await radio.wifiDirect.leaveGroup();

  expect(radio.doubles.phone.messageServer).toBeNull();
});

test('a receive without a sender fails at the timeout', async () => {
  const radio = scenario.addRadio();
  await scenario.waitFor(radio.wifiDirect.createGroup(CREDENTIALS));
  const outcome = radio.wifiDirect.receive(100).catch(error => error);

  await scenario.clock.advance(GROUP_TIMEOUT_MS);

  expect(await outcome).toMatchObject(FAILURE);
});

test('is available again after credentials that the platform refuses', async () => {
  const {wifiDirect} = scenario.addRadio();

  await expect(
    wifiDirect.joinGroup({networkName: 'invalid', passphrase: ''}),
  ).rejects.toMatchObject(FAILURE);

  expect(await wifiDirect.isAvailable()).toBe(true);
});
