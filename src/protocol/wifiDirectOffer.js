import {bytesToHex, concatBytes} from '@noble/hashes/utils.js';
import {decodeUtf8, encodeUtf8} from '../domain/bytes';
import {createByteReader, encodeUnsigned} from './binary';
import {assertValid} from './protocolError';

// Narrower than Wi-Fi Direct allows, so that an offer cannot name a printer's or a TV's group.
const NETWORK_NAME_PATTERN = /^DIRECT-[0-9a-f]{2}-[0-9a-f]{16}$/;
const PASSPHRASE_PATTERN = /^[0-9a-f]{32}$/;

/** Returns `{networkName, passphrase}` for one group. Neither value identifies the phone. */
export function generateGroupCredentials(random) {
  const generateHex = byteCount => bytesToHex(random.getBytes(byteCount));
  return {
    networkName: `DIRECT-${generateHex(1)}-${generateHex(8)}`,
    passphrase: generateHex(16),
  };
}

export function encodeWifiDirectOffer({networkName, passphrase}) {
  return concatBytes(
    encodeUnsigned(networkName.length, 1),
    encodeUtf8(networkName),
    encodeUtf8(passphrase),
  );
}

/** Returns `{networkName, passphrase}`, or throws a `ProtocolError`. */
export function decodeWifiDirectOffer(bytes) {
  const reader = createByteReader(bytes);
  const networkName = decodeUtf8(reader.readBytes(reader.readUnsigned(1)));
  const passphrase = decodeUtf8(reader.readRemainder());
  assertValid(NETWORK_NAME_PATTERN.test(networkName), 'Invalid networkName');
  assertValid(PASSPHRASE_PATTERN.test(passphrase), 'Invalid passphrase');
  return {networkName, passphrase};
}
