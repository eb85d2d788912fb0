import {ed25519} from '@noble/curves/ed25519.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import {encodeUtf8} from '../domain/bytes';
import {EPHEMERAL_ID_BYTES, PEER_ID_BYTES, SECRET_KEY_BYTES} from './limits';

const PEER_ID_CONTEXT = encodeUtf8('hereabouts/1/peer-id');
const EPHEMERAL_ID_CONTEXT = encodeUtf8('hereabouts/1/ephemeral-id');

function computeTruncatedHash(byteCount, ...parts) {
  return bytesToHex(sha256(concatBytes(...parts)).subarray(0, byteCount));
}

/** Returns a new Ed25519 secret key as hex. Performs no curve operation. */
export function generateSecretKey(random) {
  return bytesToHex(random.getBytes(SECRET_KEY_BYTES));
}

/** Returns `{secretKey, publicKey, peerId}`, with both keys as bytes. One curve operation. */
export function deriveKeyPair(secretKeyHex) {
  const secretKey = hexToBytes(secretKeyHex);
  const publicKey = ed25519.getPublicKey(secretKey);
  return {secretKey, publicKey, peerId: derivePeerId(publicKey)};
}

/** Returns the stable identifier of the profile that owns `publicKey`, as hex. */
export function derivePeerId(publicKey) {
  return computeTruncatedHash(PEER_ID_BYTES, PEER_ID_CONTEXT, publicKey);
}

/** Returns the beacon ID that commits to `publicKey` and `nonce`, as hex. */
export function deriveEphemeralId(publicKey, nonce) {
  return computeTruncatedHash(
    EPHEMERAL_ID_BYTES,
    EPHEMERAL_ID_CONTEXT,
    publicKey,
    nonce,
  );
}

/**
 * Returns whether `signature` is valid under the strict rules of RFC 8032, which reject
 * non-canonical encodings and small-order keys. One curve operation.
 */
export function verifyEd25519Signature(signature, message, publicKey) {
  return ed25519.verify(signature, message, publicKey, {zip215: false});
}
