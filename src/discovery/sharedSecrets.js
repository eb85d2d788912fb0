import {bytesToHex} from '@noble/hashes/utils.js';
import {computeSharedSecret} from '../protocol/buzzEnvelope';
import {createBoundedMap} from './boundedMap';
import {URGENT_PRIORITY} from './taskQueue';
import {MAX_SHARED_SECRET_COUNT} from './tuning';

/**
 * Returns `getSharedSecret(keyPair, remotePublicKey)`, which resolves the cached X25519 secret.
 * `remotePublicKey` comes from a verified summary, so it is a valid point.
 */
export function createSharedSecretCache(tasks) {
  const secrets = createBoundedMap(MAX_SHARED_SECRET_COUNT);

  return function getSharedSecret(keyPair, remotePublicKey) {
    const cacheKey = keyPair.peerId + bytesToHex(remotePublicKey);
    if (!secrets.has(cacheKey)) {
      const secret = tasks.runTask(URGENT_PRIORITY, () =>
        computeSharedSecret(keyPair.secretKey, remotePublicKey),
      );
      secrets.set(cacheKey, secret);
    }
    return secrets.get(cacheKey);
  };
}
