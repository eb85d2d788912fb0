import {BluetoothState, RadioErrorCode} from '../../src/domain/radio';

/** Returns the hardware state of one phone, which its radio and the physics share. */
export function createDevice({
  position = {x: 0, y: 0},
  mtu = 185,
  platform = 'android',
} = {}) {
  return {
    position,
    mtu,
    platform,
    radio: null,
    bluetoothState: BluetoothState.POWERED_ON,
    isLocationEnabled: true,
    isScanFailing: false,
    canAdvertise: true,
    beaconVisibility: 'full',
    isWifiDirectAvailable: platform === 'android',
    failingWifiDirectStep: null,
    advertisement: null,
    onConnection: null,
    scan: null,
    attempt: null,
    links: new Set(),
    // Closed links that still hold a slot of the controller.
    closingLinkCount: 0,
    endpoints: new Set(),
    violations: [],
  };
}

/** Returns the `RadioErrorCode` with which every Bluetooth operation fails now, or null. */
export function getAdapterErrorCode({bluetoothState}) {
  if (bluetoothState === BluetoothState.POWERED_ON) {
    return null;
  }
  return bluetoothState === BluetoothState.UNAUTHORIZED
    ? RadioErrorCode.PERMISSION_DENIED
    : RadioErrorCode.BLUETOOTH_OFF;
}

/** Returns the `RadioErrorCode` with which a scan fails now, or null. */
export function getScanErrorCode(device) {
  const adapterErrorCode = getAdapterErrorCode(device);
  if (adapterErrorCode) {
    return adapterErrorCode;
  }
  if (!device.isLocationEnabled) {
    return RadioErrorCode.LOCATION_SERVICES_OFF;
  }
  return device.isScanFailing ? RadioErrorCode.SCAN_FAILED : null;
}
