/**
 * The `Radio` interface. It moves bytes and holds no protocol logic.
 * Bytes are `Uint8Array`s. Methods return promises unless noted, and reject with a `RadioError`.
 *
 * Adapter
 * - `getBluetoothState()` resolves a `BluetoothState`.
 * - `subscribeToBluetoothState(listener)` returns the unsubscribe function.
 * - `requestBluetoothEnable()` shows the system prompt. Resolves false if the platform has none.
 *
 * Peripheral role
 * - `startAdvertising({ephemeralId, onConnection})` replaces any running advertisement and uses a
 *   new device address. `onConnection(connection)` runs when a central subscribes.
 * - `stopAdvertising()` leaves open connections open.
 *
 * Central role
 * - `startScan({mode, onSighting, onError})` replaces any running scan. `mode` is a `ScanMode`.
 *   `onSighting({handle, ephemeralId, rssi})` runs for each beacon; `ephemeralId` is null when the
 *   beacon has none. `onError(radioError)` ends the scan, and the caller restarts it.
 * - `stopScan()`.
 * - `connect(handle, timeoutMs)` returns `{promise, cancel}` synchronously. `promise` resolves a
 *   connection when the link is established. At most one connect may be pending.
 *
 * Turning Bluetooth off closes every connection and ends the scan and the advertisement.
 * `shutDown()` does the same and releases native resources; the radio can start again afterwards.
 *
 * Connection, the same for both roles
 * - `open({onChunk, onClose})` discovers the service and subscribes (central), then delivers every
 *   chunk in order, including those received earlier. `onClose()` runs once when the remote side or
 *   the platform ends the link, and not after `close()`.
 * - `mtu` is valid after `open` resolves.
 * - `send(chunks)` transmits one message's chunks with flow control. Calls must not overlap.
 * - `close()` returns nothing, is idempotent and rejects pending calls.
 *
 * `wifiDirect`, one group at a time
 * - `isAvailable()` resolves whether this phone can create or join a group now.
 * - `createGroup({networkName, passphrase})` resolves when the group is formed.
 * - `receive(maxByteCount)` starts listening at once, and resolves one member's message.
 * - `joinGroup({networkName, passphrase})` resolves when joined; `send(bytes)` sends to the owner.
 * - `leaveGroup()` never rejects, is idempotent and rejects pending calls.
 *
 * `backgroundService`, which keeps the process running with the screen off
 * - `start({title, body, channelName})`, `stop()`, and `isRunning()`, which resolves a boolean.
 * - `subscribeToStop(listener)` returns the unsubscribe function. `listener()` runs when the service
 *   ends while the process lives. It may also run after `stop()`.
 */

export const BluetoothState = {
  POWERED_ON: 'powered_on',
  POWERED_OFF: 'powered_off',
  UNAUTHORIZED: 'unauthorized',
  UNSUPPORTED: 'unsupported',
};

export const ScanMode = {FOREGROUND: 'foreground', BACKGROUND: 'background'};

export const RadioErrorCode = {
  BLUETOOTH_OFF: 'bluetooth_off',
  PERMISSION_DENIED: 'permission_denied',
  LOCATION_SERVICES_OFF: 'location_services_off',
  SCAN_FAILED: 'scan_failed',
  ADVERTISING_UNSUPPORTED: 'advertising_unsupported',
  ADVERTISING_FAILED: 'advertising_failed',
  CONNECT_FAILED: 'connect_failed',
  CONNECTION_CLOSED: 'connection_closed',
  WIFI_DIRECT_FAILED: 'wifi_direct_failed',
  SERVICE_FAILED: 'service_failed',
};

/** `code` is a `RadioErrorCode`. The message never holds a device address or payload. */
export class RadioError extends Error {
  constructor(code) {
    super(`Radio operation failed with code ${code}`);
    this.name = 'RadioError';
    this.code = code;
  }
}

/** Returns the largest chunk, in bytes, that a connection with `mtu` carries. */
export function getChunkSize(mtu) {
  return Math.min(mtu - 3, 512);
}
