import {encodeUtf8} from '../../src/domain/bytes';
import {RadioError, RadioErrorCode} from '../../src/domain/radio';
import {getAdapterErrorCode} from './device';

/** Returns the advertising operations of `device`. */
export function createPeripheralRole(environment, device) {
  const {clock, physics, advertisers, createHandle, reportTraffic} =
    environment;
  let beaconTimer = null;

  function transmitBeacon(advertisement) {
    beaconTimer = clock.setTimeout(
      () => transmitBeacon(advertisement),
      physics.getBeaconIntervalMs(),
    );
    if (device.beaconVisibility === 'none') {
      return;
    }
    const {handle} = advertisement;
    const ephemeralId =
      device.beaconVisibility === 'full' ? advertisement.ephemeralId : null;
    reportTraffic(device, null, 'beacon', encodeUtf8(ephemeralId ?? ''));
    physics.propagateBeacon(device, (receiver, rssi) =>
      receiver.scan.onSighting({handle, ephemeralId, rssi}),
    );
  }

  function endAdvertisement() {
    clock.clearTimeout(beaconTimer);
    advertisers.delete(device.advertisement?.handle);
    device.advertisement = null;
  }

  async function startAdvertising({ephemeralId, onConnection}) {
    endAdvertisement();
    const errorCode = getAdapterErrorCode(device);
    if (errorCode) {
      throw new RadioError(errorCode);
    }
    if (!device.canAdvertise) {
      throw new RadioError(RadioErrorCode.ADVERTISING_UNSUPPORTED);
    }
    const advertisement = {handle: createHandle(), ephemeralId};
    device.advertisement = advertisement;
    device.onConnection = onConnection;
    advertisers.set(advertisement.handle, device);
    beaconTimer = clock.setTimeout(
      () => transmitBeacon(advertisement),
      physics.getFirstBeaconDelayMs(),
    );
  }

  return {startAdvertising, endAdvertisement};
}
