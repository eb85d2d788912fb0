import {ID_ROTATION_INTERVAL_MS} from '../domain/limits';
import {warmUpCardDecoder} from '../protocol/cardPayload';
import {deriveKeyPair} from '../protocol/identity';
import {ID_NONCE_BYTES} from '../protocol/limits';
import {decodeSummaryEnvelope, encodeSummary} from '../protocol/summary';
import {URGENT_PRIORITY} from './taskQueue';

/**
 * Signs this phone's summary, and signs it again under a new ID at each rotation. An identity is
 * `{keyPair, summary, isRotation, thumb, installSecret, previousId}`, where `isRotation` means that
 * only the ID has changed. `onChange(identity)` receives each one.
 */
export function createOwnIdentity({clock, random, tasks, onChange}) {
  let currentProfile = null;
  let identity = null;
  let lastIdentity = null;
  let rotationTimer = null;

  function signSummary(keyPair, {sequenceNumber, card}) {
    const nonce = random.getBytes(ID_NONCE_BYTES);
    return decodeSummaryEnvelope(
      encodeSummary({keyPair, nonce, sequenceNumber, card}),
    );
  }

  /** Acknowledging a buzz for another profile's ID would prove that both profiles share a phone. */
  function getPreviousId({peerId}) {
    return lastIdentity?.keyPair.peerId === peerId
      ? lastIdentity.summary.ephemeralId
      : null;
  }

  async function rotateId(profile, keyPair) {
    const summary = await tasks.runTask(URGENT_PRIORITY, () =>
      signSummary(keyPair, profile),
    );
    if (profile !== currentProfile) {
      return;
    }
    identity = {
      keyPair,
      summary,
      isRotation: identity !== null,
      thumb: profile.card.thumb,
      installSecret: profile.installSecret,
      previousId: getPreviousId(keyPair),
    };
    lastIdentity = identity;
    rotationTimer = clock.setTimeout(
      () => rotateId(profile, keyPair),
      ID_ROTATION_INTERVAL_MS,
    );
    onChange(identity);
  }

  return {
    /** Returns null between `setProfile` and the first signature. */
    getIdentity: () => identity,

    /** `profile` is `{secretKey, sequenceNumber, card, installSecret}`. */
    async setProfile(profile) {
      currentProfile = profile;
      identity = null;
      clock.clearTimeout(rotationTimer);
      // The first of these tasks in a process is the warm-up: it also builds the curve's tables.
      const keyPair = await tasks.runTask(URGENT_PRIORITY, () => {
        warmUpCardDecoder();
        return deriveKeyPair(profile.secretKey);
      });
      await rotateId(profile, keyPair);
    },
  };
}
