// The part of ble-plx's table that the doubles use. Its module imports react-native.
export const BleErrorCode = {
  BluetoothManagerDestroyed: 1,
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  DeviceMTUChangeFailed: 206,
  ServiceNotFound: 302,
  CharacteristicWriteFailed: 401,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

/** Like ble-plx's errors, the message names the device. `codeName` is a key of `BleErrorCode`. */
export function createBleError(codeName, deviceId) {
  return Object.assign(new Error(`Device ${deviceId} failed: ${codeName}`), {
    name: 'BleError',
    errorCode: BleErrorCode[codeName],
  });
}
