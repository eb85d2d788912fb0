import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {decodeOrNull} from '../protocol/protocolError';
import {getSignedMessage, openSummary} from '../protocol/summary';
import {createBoundedMap} from './boundedMap';
import {
  MAX_PENDING_VERIFICATION_COUNT,
  MAX_VERIFICATION_RESULT_COUNT,
} from './tuning';

/**
 * Returns `verifySummary(envelope, priority)`, which resolves the summary, or null if it is
 * invalid or too many verifications are pending. No signature is checked twice.
 */
export function createSummaryVerifier({tasks, verifySignature}) {
  const resultsByDigest = createBoundedMap(MAX_VERIFICATION_RESULT_COUNT);
  let pendingCount = 0;

  async function checkSignature(envelope) {
    const digest = bytesToHex(sha256(envelope.bytes));
    if (!resultsByDigest.has(digest)) {
      const {signature, publicKey} = envelope;
      const message = getSignedMessage(envelope);
      const isValid = await verifySignature(signature, message, publicKey);
      resultsByDigest.set(digest, isValid);
    }
    return resultsByDigest.get(digest);
  }

  return async function verifySummary(envelope, priority) {
    if (pendingCount >= MAX_PENDING_VERIFICATION_COUNT) {
      return null;
    }
    pendingCount += 1;
    const isAuthentic = await tasks.runTask(priority, () =>
      checkSignature(envelope),
    );
    pendingCount -= 1;
    return isAuthentic ? decodeOrNull(() => openSummary(envelope)) : null;
  };
}
