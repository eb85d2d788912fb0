import {
  BluetoothState,
  RadioError,
  RadioErrorCode,
} from '../../src/domain/radio';
import {createCentralRole} from './centralRole';
import {getAdapterErrorCode} from './device';
import {createPeripheralRole} from './peripheralRole';
import {isInRange} from './propagation';
import {createWifiDirect} from './wifiDirect';

/** Returns the `Radio` of `device`, with `controls` that act as its user, its OS or the room. */
export function createSimulatedRadio(environment, device) {
  const central = createCentralRole(environment, device);
  const peripheral = createPeripheralRole(environment, device);
  const {wifiDirect, endGroup, abandonGroup, isInGroup} = createWifiDirect(
    environment,
    device,
  );
  const stateListeners = new Set();
  const serviceStopListeners = new Set();
  let isServiceRunning = false;
  let isServiceFailing = false;

  function dropConnections() {
    device.links.forEach(link => link.end());
  }

  function endBluetoothActivity() {
    central.endScan();
    peripheral.endAdvertisement();
    device.attempt?.fail(getAdapterErrorCode(device) ?? undefined);
    dropConnections();
    device.endpoints.forEach(endpoint => endpoint.reportClose());
  }

  function setBluetoothState(state) {
    if (state === device.bluetoothState) {
      return;
    }
    device.bluetoothState = state;
    if (state !== BluetoothState.POWERED_ON) {
      central.checkScan();
      endBluetoothActivity();
    }
    [...stateListeners].forEach(listener => listener(state));
  }

  function killProcess() {
    stateListeners.clear();
    serviceStopListeners.clear();
    isServiceRunning = false;
    abandonGroup();
    device.attempt?.abandon();
    device.endpoints.forEach(endpoint => endpoint.abandon());
    endBluetoothActivity();
  }

  const controls = {
    setBluetoothState,
    dropConnections,

    /** Ends all activity without a callback or a settled promise. The radio stays usable. */
    killProcess,

    /** `position` is `{x, y}` in metres. Links that leave the range end. */
    setPosition(position) {
      device.position = position;
      environment.physics.handleLayoutChange();
      for (const link of device.links) {
        if (!isInRange(link.central, link.peripheral)) {
          link.end();
        }
      }
    },

    setLocationServicesEnabled(isEnabled) {
      device.isLocationEnabled = isEnabled;
      central.checkScan();
    },

    setScanFailing(isFailing) {
      device.isScanFailing = isFailing;
      central.checkScan();
    },

    /** Applies to later `startAdvertising` calls. */
    setCanAdvertise(canAdvertise) {
      device.canAdvertise = canAdvertise;
    },

    /** `visibility` is 'full', 'no_id' or 'none'. A known handle stays connectable. */
    setBeaconVisibility(visibility) {
      device.beaconVisibility = visibility;
    },

    setWifiDirectAvailable(isAvailable) {
      device.isWifiDirectAvailable = isAvailable;
      if (!isAvailable) {
        endGroup();
      }
    },

    /** `step` is 'create', 'join', 'send' or null. The step rejects after its usual delay. */
    setFailingWifiDirectStep(step) {
      device.failingWifiDirectStep = step;
    },

    setBackgroundServiceFailing(isFailing) {
      isServiceFailing = isFailing;
    },

    stopBackgroundService() {
      isServiceRunning = false;
      [...serviceStopListeners].forEach(listener => listener());
    },

    remove() {
      killProcess();
      environment.devices.delete(device);
      environment.physics.handleLayoutChange();
    },

    getConnectionCount: () => device.links.size,
    isAdvertising: () => device.advertisement !== null,
    isScanning: () => device.scan !== null,
    getScanMode: () => device.scan?.mode ?? null,
    isInWifiDirectGroup: isInGroup,

    /** Describes each call that broke the `Radio` contract, since a caller may catch the rejection. */
    getViolations: () => [...device.violations],
  };

  return {
    controls,
    wifiDirect,
    startAdvertising: peripheral.startAdvertising,
    stopAdvertising: async () => peripheral.endAdvertisement(),
    startScan: central.startScan,
    stopScan: async () => central.endScan(),
    connect: central.connect,
    getBluetoothState: async () => device.bluetoothState,

    subscribeToBluetoothState(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },

    /** The simulated Android user accepts the prompt. */
    async requestBluetoothEnable() {
      const hasPrompt = device.platform === 'android';
      if (hasPrompt && device.bluetoothState === BluetoothState.POWERED_OFF) {
        setBluetoothState(BluetoothState.POWERED_ON);
      }
      return hasPrompt;
    },

    async shutDown() {
      endGroup();
      endBluetoothActivity();
    },

    backgroundService: {
      async start() {
        if (isServiceFailing) {
          throw new RadioError(RadioErrorCode.SERVICE_FAILED);
        }
        isServiceRunning = true;
      },
      stop: async () => controls.stopBackgroundService(),
      isRunning: async () => isServiceRunning,
      subscribeToStop(listener) {
        serviceStopListeners.add(listener);
        return () => serviceStopListeners.delete(listener);
      },
    },
  };
}
