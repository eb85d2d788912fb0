import {
  BluetoothState,
  RadioErrorCode,
  ScanMode,
} from '../../../src/domain/radio';
import {PLATFORM_PAIRS} from './contractSubjects';
import {EPHEMERAL_ID, createRadioScenario} from './radioScenario';

describe.each(PLATFORM_PAIRS)(
  '%s',
  (_, createMedium, centralPlatform, peripheralPlatform) => {
    let scenario;
    let central;
    let peripheral;

    beforeEach(() => {
      scenario = createRadioScenario(createMedium);
      central = scenario.addRadio({platform: centralPlatform});
      peripheral = scenario.addRadio({platform: peripheralPlatform});
    });

    async function setBluetoothState(radio, state) {
      radio.controls.setBluetoothState(state);
      await scenario.clock.advance(100);
    }

    test.each(Object.values(BluetoothState))(
      'reports the Bluetooth state %s',
      async state => {
        await setBluetoothState(central, state);

        expect(await scenario.waitFor(central.getBluetoothState())).toBe(state);
      },
    );

    test('reports each change of state once, until unsubscribed', async () => {
      const states = [];
      const unsubscribe = central.subscribeToBluetoothState(state =>
        states.push(state),
      );
      await scenario.waitFor(central.getBluetoothState());

      await setBluetoothState(central, BluetoothState.POWERED_OFF);
      await setBluetoothState(central, BluetoothState.POWERED_ON);
      unsubscribe();
      await setBluetoothState(central, BluetoothState.POWERED_OFF);

      expect(states).toEqual(['powered_off', 'powered_on']);
    });

    test('keeps reporting the state after shutDown', async () => {
      const listener = jest.fn();
      central.subscribeToBluetoothState(listener);
      await scenario.waitFor(central.shutDown());

      await setBluetoothState(central, BluetoothState.POWERED_OFF);

      expect(listener.mock.calls).toEqual([[BluetoothState.POWERED_OFF]]);
    });

    test('has a prompt to turn Bluetooth on only on Android', async () => {
      expect(await central.requestBluetoothEnable()).toBe(
        centralPlatform === 'android',
      );
    });

    test('sights an advertisement repeatedly, with its ID and signal', async () => {
      await scenario.startAdvertising(peripheral);
      const {sightings} = await scenario.startScan(central);

      await scenario.clock.advance(3000);

      expect(sightings.length).toBeGreaterThan(1);
      expect(sightings[0]).toEqual({
        handle: expect.any(String),
        ephemeralId: EPHEMERAL_ID,
        rssi: expect.any(Number),
      });
    });

    test('advertises only the newest ID', async () => {
      await scenario.startAdvertising(peripheral);
      await scenario.startAdvertising(peripheral, '00ff00ff');
      const {sightings} = await scenario.startScan(central);

      await scenario.clock.advance(3000);

      expect(new Set(sightings.map(({ephemeralId}) => ephemeralId))).toEqual(
        new Set(['00ff00ff']),
      );
    });

    test('stopAdvertising wins over a start that is still pending', async () => {
      const start = peripheral.startAdvertising({ephemeralId: EPHEMERAL_ID});

      await scenario.waitFor(
        Promise.all([start, peripheral.stopAdvertising()]),
      );

      expect(peripheral.controls.isAdvertising()).toBe(false);
    });

    test('stopScan wins over a start that is still pending', async () => {
      const start = central.startScan({mode: ScanMode.FOREGROUND});

      await scenario.waitFor(Promise.all([start, central.stopScan()]));

      expect(central.controls.isScanning()).toBe(false);
    });

    test('a new scan takes the sightings from the previous one', async () => {
      const previousScan = await scenario.startScan(central);
      const newScan = await scenario.startScan(central, ScanMode.BACKGROUND);

      await scenario.startAdvertising(peripheral);
      await scenario.clock.advance(500);

      expect(previousScan.sightings).toHaveLength(0);
      expect(newScan.sightings).toHaveLength(1);
    });

    test('reports that a scan cannot start while Location is off', async () => {
      central.controls.setLocationServicesEnabled(false);

      const {errorCodes} = await scenario.startScan(central);

      expect(errorCodes).toEqual([RadioErrorCode.LOCATION_SERVICES_OFF]);
    });

    test('ends a scan that fails, and reports it once', async () => {
      const {errorCodes} = await scenario.startScan(central);

      central.controls.setScanFailing(true);
      await scenario.clock.advance(10000);

      expect(errorCodes).toEqual([RadioErrorCode.SCAN_FAILED]);
      expect(central.controls.isScanning()).toBe(false);
    });

    test('rejects advertising on a chipset that cannot advertise', async () => {
      peripheral.controls.setCanAdvertise(false);

      await expect(scenario.startAdvertising(peripheral)).rejects.toMatchObject(
        {
          code: RadioErrorCode.ADVERTISING_UNSUPPORTED,
        },
      );
    });

    test.each([
      [BluetoothState.POWERED_OFF, RadioErrorCode.BLUETOOTH_OFF],
      [BluetoothState.UNAUTHORIZED, RadioErrorCode.PERMISSION_DENIED],
    ])('in the state %s, every start fails with %s', async (state, code) => {
      await setBluetoothState(central, state);

      expect((await scenario.startScan(central)).errorCodes).toEqual([code]);
      await expect(scenario.startAdvertising(central)).rejects.toMatchObject({
        code,
      });
      await expect(scenario.connect(central, 'handle')).rejects.toMatchObject({
        code,
      });
    });

    test('turning Bluetooth off ends the scan with one error', async () => {
      const {errorCodes} = await scenario.startScan(central);

      await setBluetoothState(central, BluetoothState.POWERED_OFF);

      expect(errorCodes).toEqual([RadioErrorCode.BLUETOOTH_OFF]);
    });

    test('resumes nothing by itself when Bluetooth returns', async () => {
      await scenario.startScan(central);
      await scenario.startAdvertising(central);

      await setBluetoothState(central, BluetoothState.POWERED_OFF);
      await setBluetoothState(central, BluetoothState.POWERED_ON);
      await scenario.clock.advance(600000);

      expect(central.controls.isScanning()).toBe(false);
      expect(central.controls.isAdvertising()).toBe(false);
    });

    test('shutDown ends the scan and the advertisement, and leaves no timer', async () => {
      await scenario.startScan(central);
      await scenario.startAdvertising(central);

      await scenario.waitFor(central.shutDown());

      expect(central.controls.isScanning()).toBe(false);
      expect(central.controls.isAdvertising()).toBe(false);
      expect(central.clock.getTimerCount()).toBe(0);
    });

    test('starts again while shutDown is still pending', async () => {
      await scenario.startScan(central);
      await scenario.startAdvertising(peripheral);

      central.shutDown();
      const {sightings} = await scenario.startScan(central);
      peripheral.shutDown();
      await scenario.startAdvertising(peripheral, '00ff00ff');
      await scenario.clock.advance(8000);

      expect(sightings.at(-1).ephemeralId).toBe('00ff00ff');
    });

    test('reports whether the background service runs', async () => {
      const {start, stop, isRunning} = central.backgroundService;
      expect(await isRunning()).toBe(false);

      await start({title: 'Title', body: 'Body', channelName: 'Radar'});
      expect(await isRunning()).toBe(true);

      await stop();
      expect(await isRunning()).toBe(false);
    });
  },
);
