import {MINUTE_MS} from '../../../src/domain/limits';
import {RadioErrorCode, ScanMode} from '../../../src/domain/radio';
import {createRadioScenario} from './radioScenario';

let scenario;

beforeEach(() => {
  scenario = createRadioScenario();
});

test('creates no manager before first use, since that prompts on iOS', async () => {
  const radio = scenario.addRadio({platform: 'ios'});

  await radio.shutDown();

  expect(radio.doubles.phone.callLog).toEqual([]);
});

test('replaces the manager at shutDown, which frees its device cache', async () => {
  const radio = scenario.addRadio();
  await scenario.startScan(radio);
  const manager = new radio.doubles.blePlx.BleManager();

  await radio.shutDown();

  expect(new radio.doubles.blePlx.BleManager()).not.toBe(manager);
});

test.each([
  [ScanMode.FOREGROUND, 'LowLatency'],
  [ScanMode.BACKGROUND, 'Balanced'],
])('a %s scan uses the %s mode', async (mode, libraryModeName) => {
  const radio = scenario.addRadio();

  await scenario.startScan(radio, mode);

  expect(radio.doubles.phone.scan.options.scanMode).toBe(
    radio.doubles.blePlx.ScanMode[libraryModeName],
  );
});

test('a restart every second stays within the Android limit on scan starts', async () => {
  const radio = scenario.addRadio();
  const scans = [];

  for (let second = 0; second < 60; second += 1) {
    await radio.shutDown();
    scans.push(await scenario.startScan(radio));
    await scenario.clock.advance(1000);
  }
  await scenario.clock.advance(6500);

  expect(scans.flatMap(scan => scan.errorCodes)).toEqual([]);
  expect(radio.controls.isScanning()).toBe(true);
});

test('a deferred change of mode takes effect after 6.5 s', async () => {
  const radio = scenario.addRadio();
  const {phone, blePlx} = radio.doubles;
  await scenario.startScan(radio);

  await scenario.startScan(radio, ScanMode.BACKGROUND);
  await scenario.clock.advance(6499);
  expect(phone.scan.options.scanMode).toBe(blePlx.ScanMode.LowLatency);

  await scenario.clock.advance(1);
  expect(phone.scan.options.scanMode).toBe(blePlx.ScanMode.Balanced);
});

test('stopScan cancels a deferred start', async () => {
  const radio = scenario.addRadio();
  await scenario.startScan(radio);
  await scenario.startScan(radio);

  await radio.stopScan();
  await scenario.clock.advance(MINUTE_MS);

  expect(radio.controls.isScanning()).toBe(false);
});

test('iOS restarts a scan without delay', async () => {
  const radio = scenario.addRadio({platform: 'ios'});
  await scenario.startScan(radio);
  await radio.stopScan();

  await scenario.startScan(radio);

  expect(radio.controls.isScanning()).toBe(true);
});

test('restarts an Android scan every 4 minutes, before it is downgraded', async () => {
  const radio = scenario.addRadio();
  await scenario.startScan(radio);

  await scenario.clock.advance(9 * MINUTE_MS);

  expect(radio.doubles.phone.scanStartTimesMs).toEqual([
    0,
    4 * MINUTE_MS,
    8 * MINUTE_MS,
  ]);
});

test('reports a beacon once after several restarts', async () => {
  const radio = scenario.addRadio();
  const {sightings} = await scenario.startScan(radio);
  await scenario.clock.advance(9 * MINUTE_MS);

  await scenario.startAdvertising(scenario.addRadio());
  await scenario.clock.advance(500);

  expect(sightings).toHaveLength(1);
});

test('reports a missing scan permission', async () => {
  const radio = scenario.addRadio();
  radio.doubles.phone.scanErrorName = 'BluetoothUnauthorized';

  const {errorCodes} = await scenario.startScan(radio);

  expect(errorCodes).toEqual([RadioErrorCode.PERMISSION_DENIED]);
});

test('drops an iOS result that has no signal measurement', async () => {
  const radio = scenario.addRadio({platform: 'ios'});
  radio.doubles.phone.rssi = 127;
  await scenario.startAdvertising(scenario.addRadio());

  const {sightings} = await scenario.startScan(radio);
  await scenario.clock.advance(3000);

  expect(sightings).toEqual([]);
});
