import {SECOND_MS} from '../../domain/limits';
import {RadioError, RadioErrorCode} from '../../domain/radio';
import {
  CARD_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
  encodeAdvertisement,
} from './gatt';
import {createIncomingConnections} from './incomingConnections';
import {createTaskQueue, ignoreError} from './promises';

/** A Bluetooth stack that has not called back after this long gets a new server. */
export const NATIVE_CALLBACK_TIMEOUT_MS = 5 * SECOND_MS;

/** The `code` of a `BlePeripheral` rejection. Any other code means that advertising failed. */
const ERROR_CODES = {
  E_BLUETOOTH_OFF: RadioErrorCode.BLUETOOTH_OFF,
  E_PERMISSION: RadioErrorCode.PERMISSION_DENIED,
  E_UNSUPPORTED: RadioErrorCode.ADVERTISING_UNSUPPORTED,
};

/** The advertisement and the life cycle of the GATT server, through `BlePeripheral`. */
export function createPeripheral({
  blePeripheral,
  peripheralEvents,
  client,
  clock,
}) {
  const enqueue = createTaskQueue();
  let request = null;
  let isServerOpen = false;

  const connections = createIncomingConnections({
    blePeripheral,
    peripheralEvents,
    onConnection: connection =>
      request ? request.onConnection(connection) : connection.close(),
  });

  /** Also stops the advertisement and rejects every pending `BlePeripheral` call. */
  async function closeServer() {
    if (isServerOpen) {
      isServerOpen = false;
      connections.discardAll();
      await blePeripheral.closeServer().catch(ignoreError);
    }
  }

  async function runWithTimeout(task) {
    const timer = clock.setTimeout(closeServer, NATIVE_CALLBACK_TIMEOUT_MS);
    try {
      await task();
    } finally {
      clock.clearTimeout(timer);
    }
  }

  async function stopNativeAdvertising() {
    if (isServerOpen) {
      await blePeripheral.stopAdvertising().catch(ignoreError);
    }
  }

  async function advertise(startedRequest) {
    // Android picks a new device address only when an advertisement starts.
    await stopNativeAdvertising();
    if (!isServerOpen && request === startedRequest) {
      isServerOpen = true;
      await blePeripheral.openServer(
        SERVICE_UUID,
        WRITE_CHARACTERISTIC_UUID,
        CARD_CHARACTERISTIC_UUID,
      );
    }
    if (request === startedRequest) {
      const {serviceData, localName} = encodeAdvertisement(request.ephemeralId);
      await blePeripheral.startAdvertising(
        SERVICE_UUID,
        serviceData,
        localName,
      );
    }
  }

  async function applyRequest(startedRequest) {
    if (request !== startedRequest) {
      return;
    }
    await client.getPoweredOnManager();
    try {
      await runWithTimeout(() => advertise(startedRequest));
    } catch (error) {
      // The next start then registers the service again.
      if (!connections.hasOpenConnection()) {
        await closeServer();
      }
      throw new RadioError(
        ERROR_CODES[error.code] ?? RadioErrorCode.ADVERTISING_FAILED,
      );
    }
  }

  function startAdvertising({ephemeralId, onConnection}) {
    const newRequest = {ephemeralId, onConnection};
    request = newRequest;
    return enqueue(() => applyRequest(newRequest));
  }

  function stopAdvertising() {
    request = null;
    return enqueue(stopNativeAdvertising);
  }

  /** Turning Bluetooth off destroys the server, and its pending callbacks never run. */
  function discardServer() {
    request = null;
    closeServer();
  }

  function shutDown() {
    stopAdvertising();
    const closeNotifications = connections.closeAll();
    return enqueue(async () => {
      await runWithTimeout(() => closeNotifications);
      await closeServer();
    });
  }

  return {startAdvertising, stopAdvertising, discardServer, shutDown};
}
