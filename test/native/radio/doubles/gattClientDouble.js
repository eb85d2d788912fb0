import {createBleError} from './bleError';

/** Writes without response beyond this many overflow the stack's buffer and are lost. */
const WRITE_BUFFER_LENGTH = 8;

/** One ble-plx connection over `link`. `onDisconnect()` runs once when it ends. */
export function createGattClientDouble(link, onDisconnect) {
  const {central, peripheral, handle} = link;
  const pendingRejections = new Set();
  let discoveredUuids = null;
  let monitor = null;
  let bufferedWriteCount = 0;

  /** A request and its response. Resolves the result of `handleRequest`, or rejects its error. */
  function sendRequest(handleRequest) {
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      link.transmit(() => {
        try {
          resolve(handleRequest());
        } catch (error) {
          reject(error);
        }
        pendingRejections.delete(reject);
      });
    });
  }

  function isDiscovered(serviceUuid, key, characteristicUuid) {
    return (
      discoveredUuids?.serviceUuid === serviceUuid &&
      discoveredUuids[key] === characteristicUuid
    );
  }

  function deliverWrite(value) {
    return link.canCarry(value) && peripheral.server?.handleWrite(link, value);
  }

  async function endMonitor(codeName) {
    const listener = monitor;
    monitor = null;
    await null;
    listener?.(createBleError(codeName, handle), null);
  }

  function endClient() {
    const error = createBleError('DeviceDisconnected', handle);
    pendingRejections.forEach(reject => reject(error));
    endMonitor('DeviceDisconnected');
    onDisconnect();
  }

  const client = {
    getDevice: () => ({id: handle, mtu: link.mtu}),
    handleDisconnect: endClient,
    handleNotification: value => monitor?.(null, {value}),

    disconnect() {
      link.detachClient();
      endClient();
    },

    /** iOS ignores the request. */
    async requestMtu(mtu) {
      if (central.platform === 'android') {
        await sendRequest(() => {
          if (central.isMtuRequestFailing) {
            throw createBleError('DeviceMTUChangeFailed', handle);
          }
          link.negotiateMtu(mtu);
        });
      }
      return client.getDevice();
    },

    async discoverServices() {
      central.callLog.push('discoveryStarted');
      await sendRequest(() => {
        discoveredUuids = peripheral.server;
        // iOS has negotiated the MTU by now, but not when the connect resolved.
        if (central.platform === 'ios') {
          link.negotiateMtu(central.mtu);
        }
      });
      central.callLog.push('discoveryFinished');
      return client.getDevice();
    },

    /** Returns before the subscription is active. Every end, `remove` included, is an error. */
    monitorCharacteristic(serviceUuid, characteristicUuid, listener) {
      monitor = listener;
      if (isDiscovered(serviceUuid, 'cardUuid', characteristicUuid)) {
        link.transmit(() => {
          link.isSubscribed = Boolean(peripheral.server);
        });
      } else {
        endMonitor('ServiceNotFound');
      }
      return {remove: () => endMonitor('OperationCancelled')};
    },

    async write({serviceUuid, characteristicUuid, value, hasResponse}) {
      if (!isDiscovered(serviceUuid, 'writeUuid', characteristicUuid)) {
        throw createBleError('ServiceNotFound', handle);
      }
      central.callLog.push(hasResponse ? 'writeRequest' : 'writeCommand');
      if (hasResponse) {
        await sendRequest(() => {
          if (!deliverWrite(value)) {
            throw createBleError('CharacteristicWriteFailed', handle);
          }
        });
      } else if (bufferedWriteCount < WRITE_BUFFER_LENGTH) {
        bufferedWriteCount += 1;
        link.transmit(() => {
          bufferedWriteCount -= 1;
          deliverWrite(value);
        });
      }
    },
  };
  link.attachClient(client);
  return client;
}
