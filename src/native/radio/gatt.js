import {Buffer} from 'buffer';
import {encodeBase64, encodeUtf8} from '../../domain/bytes';

export const SERVICE_UUID = '6f1d7a40-93c5-4b8e-a2d7-5e0c84b1f369';
/** The central writes its chunks to this characteristic. */
export const WRITE_CHARACTERISTIC_UUID = '6f1d7a41-93c5-4b8e-a2d7-5e0c84b1f369';
/** The peripheral notifies its chunks on this characteristic. */
export const CARD_CHARACTERISTIC_UUID = '6f1d7a42-93c5-4b8e-a2d7-5e0c84b1f369';

/**
 * The central's first write, in base64. A link can outlive a connection, because the system shares
 * it between both roles and closes it late, so neither a new link nor a new subscription reliably
 * marks the start of one.
 */
export const START_MARKER = encodeBase64(encodeUtf8('hereabouts:start'));

/**
 * The peripheral's last notification, in base64, which asks the central to disconnect. iOS gives a
 * peripheral no way to drop a link, and Android's `cancelConnection` often has no effect.
 */
export const CLOSE_MARKER = encodeBase64(encodeUtf8('hereabouts:close'));

const EPHEMERAL_ID_PATTERN = /^[0-9a-f]{8}$/;

/** Android advertises `serviceData` (base64). iOS can advertise only `localName`. */
export function encodeAdvertisement(ephemeralId) {
  return {
    serviceData: Buffer.from(ephemeralId, 'hex').toString('base64'),
    localName: ephemeralId,
  };
}

/** Returns the ephemeral ID in a ble-plx scan result, or null if it holds no valid one. */
export function decodeEphemeralId({serviceData, localName}) {
  const data = serviceData?.[SERVICE_UUID];
  const candidate = data
    ? Buffer.from(data, 'base64').toString('hex')
    : localName;
  return EPHEMERAL_ID_PATTERN.test(candidate) ? candidate : null;
}
