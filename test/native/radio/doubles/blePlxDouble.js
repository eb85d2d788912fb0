import {BleErrorCode, createBleError} from './bleError';
import {createEventEmitter} from './eventEmitter';
import {createGattClientDouble} from './gattClientDouble';
import {createGattLink} from './gattLink';

const ConnectionPriority = {High: 1};
const ScanMode = {Balanced: 1, LowLatency: 2};

const CONNECT_DELAY_MS = 50;
const IOS_START_UP_DELAY_MS = 20;
const ANDROID_SCAN_WINDOW_MS = 30000;
const ANDROID_SCAN_START_LIMIT = 5;

/** The exports of react-native-ble-plx for `phone`, as its Android or iOS backend behaves. */
export function createBlePlxDouble(room, phone) {
  const {clock} = room;
  const isAndroid = phone.platform === 'android';
  const events = createEventEmitter();
  const clientsById = new Map();
  const connectCancellationsById = new Map();
  let sharedManager = null;
  let scanSubscription = null;

  function failScan(codeName) {
    if (phone.scan) {
      phone.scan = null;
      events.emit('scan', [createBleError(codeName), null]);
    }
  }

  function getScanErrorName() {
    const windowStartMs = clock.getMonotonicTimeMs() - ANDROID_SCAN_WINDOW_MS;
    const recentStarts = phone.scanStartTimesMs.filter(
      timeMs => timeMs > windowStartMs,
    );
    if (isAndroid && recentStarts.length >= ANDROID_SCAN_START_LIMIT) {
      return 'ScanStartFailed';
    }
    return phone.isPoweredOn() ? phone.scanErrorName : 'BluetoothPoweredOff';
  }

  function startScan([serviceUuid], options) {
    const reportedAddresses = new Set();
    phone.scan = {
      options,
      handleAdvertisement({address, serviceData, localName, ...rest}) {
        const isDuplicate = !isAndroid && reportedAddresses.has(address);
        reportedAddresses.add(address);
        if (
          rest.serviceUuid === serviceUuid &&
          (!isDuplicate || options.allowDuplicates)
        ) {
          const {rssi} = phone;
          const device = {id: address, rssi, serviceData, localName};
          events.emit('scan', [null, device]);
        }
      },
    };
    const errorName = getScanErrorName();
    phone.scanStartTimesMs.push(clock.getMonotonicTimeMs());
    if (errorName) {
      failScan(errorName);
    }
  }

  function findLink(id) {
    const lingeringLink = [...room.links].find(
      link => link.central === phone && link.handle === id,
    );
    const peripheral = [...room.phones].find(
      candidate => candidate.advertisement?.address === id,
    );
    return (
      lingeringLink ??
      (peripheral &&
        createGattLink(room, {central: phone, peripheral, handle: id}))
    );
  }

  function startConnect(id, timeoutMs, {resolve, reject}) {
    // On Android, a timeout surfaces as a cancellation.
    const timeoutName = isAndroid ? 'OperationCancelled' : 'OperationTimedOut';
    const timers = [
      clock.setTimeout(() => fail(timeoutName), timeoutMs),
      clock.setTimeout(complete, CONNECT_DELAY_MS),
    ];
    connectCancellationsById.set(id, fail);

    function finish() {
      timers.forEach(timer => clock.clearTimeout(timer));
      connectCancellationsById.delete(id);
    }

    function fail(codeName) {
      finish();
      // Both backends report a disconnection for a connect that fails.
      events.emit(`disconnect:${id}`);
      reject(createBleError(codeName, id));
    }

    function complete() {
      const link = findLink(id);
      if (link) {
        finish();
        const client = createGattClientDouble(link, () => {
          clientsById.delete(id);
          events.emit(`disconnect:${id}`);
        });
        clientsById.set(id, client);
        resolve(client.getDevice());
      }
    }
  }

  async function cancelDeviceConnection(id) {
    if (clientsById.has(id)) {
      clientsById.get(id).disconnect();
    } else if (connectCancellationsById.has(id)) {
      connectCancellationsById.get(id)('OperationCancelled');
    } else {
      throw createBleError('DeviceNotConnected', id);
    }
  }

  async function connectToDevice(id, {timeout}) {
    // The JavaScript layer awaits `isDeviceConnected` on Android, and disconnects if it is true.
    if (isAndroid && (await clientsById.has(id))) {
      await cancelDeviceConnection(id);
    }
    if (!phone.isPoweredOn()) {
      throw createBleError('BluetoothPoweredOff', id);
    }
    return new Promise((resolve, reject) =>
      startConnect(id, timeout, {resolve, reject}),
    );
  }

  function getClient(id) {
    if (!clientsById.has(id)) {
      throw createBleError('DeviceNotConnected', id);
    }
    return clientsById.get(id);
  }

  function createWriteMethod(hasResponse) {
    return async (id, serviceUuid, characteristicUuid, value) =>
      getClient(id).write({
        serviceUuid,
        characteristicUuid,
        value,
        hasResponse,
      });
  }

  function cancelConnects(codeName) {
    [...connectCancellationsById.values()].forEach(fail => fail(codeName));
  }

  function destroyManager() {
    events.removeAllListeners();
    phone.scan = null;
    cancelConnects('BluetoothManagerDestroyed');
    [...clientsById.values()].forEach(client => client.disconnect());
    sharedManager = null;
  }

  function createManager() {
    phone.callLog.push('createManager');
    let isStateKnown = isAndroid;
    if (!isStateKnown) {
      clock.setTimeout(() => {
        isStateKnown = true;
        events.emit('state', phone.libraryState);
      }, IOS_START_UP_DELAY_MS);
    }
    return {
      state: async () => (isStateKnown ? phone.libraryState : 'Unknown'),
      onStateChange: listener => events.addListener('state', listener),

      /** Resolves even if the scan fails. Without a stop, the previous listener leaks. */
      async startDeviceScan(serviceUuids, options, listener) {
        scanSubscription = events.addListener('scan', result =>
          listener(...result),
        );
        startScan(serviceUuids, options);
      },

      async stopDeviceScan() {
        scanSubscription?.remove();
        phone.scan = null;
      },

      connectToDevice,
      cancelDeviceConnection,
      onDeviceDisconnected: (id, listener) =>
        events.addListener(`disconnect:${id}`, () => listener(null, {id})),
      requestConnectionPriorityForDevice: async id => getClient(id).getDevice(),
      requestMTUForDevice: async (id, mtu) => getClient(id).requestMtu(mtu),
      discoverAllServicesAndCharacteristicsForDevice: async id =>
        getClient(id).discoverServices(),
      monitorCharacteristicForDevice: (id, ...parameters) =>
        getClient(id).monitorCharacteristic(...parameters),
      writeCharacteristicWithResponseForDevice: createWriteMethod(true),
      writeCharacteristicWithoutResponseForDevice: createWriteMethod(false),

      async destroy() {
        await null;
        destroyManager();
      },
    };
  }

  /** A singleton until `destroy` resolves. */
  function BleManager() {
    sharedManager ??= createManager();
    return sharedManager;
  }

  function handleStateChange() {
    if (isAndroid) {
      events.emit('state', 'Resetting');
    }
    events.emit('state', phone.libraryState);
    if (!phone.isPoweredOn()) {
      failScan('BluetoothPoweredOff');
      cancelConnects('BluetoothPoweredOff');
    }
  }

  return {
    blePlx: {BleManager, BleErrorCode, ConnectionPriority, ScanMode},
    handleStateChange,
    failScan,
    getPendingConnectCount: () => connectCancellationsById.size,
  };
}
