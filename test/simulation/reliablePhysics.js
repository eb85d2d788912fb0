import {sampleBoolean} from './distributions';
import {getMeanRssi, isInRange} from './propagation';

const FIRST_BEACON_DELAY_MS = 100;
const CLOSE_NOTIFICATION_DELAY_MS = 5;

/** Returns physics with the fixed delays and independent loss probabilities of `model`. */
export function createReliablePhysics({model, random, devices}) {
  function getRssi(receiver, sender) {
    return Math.round(getMeanRssi(receiver, sender));
  }

  return {
    closeNotificationDelayMs: CLOSE_NOTIFICATION_DELAY_MS,
    getRssi,
    handleLayoutChange() {},
    handleLinkClose() {},
    getFirstBeaconDelayMs: () => FIRST_BEACON_DELAY_MS,
    getBeaconIntervalMs: () => model.sightingIntervalMs,

    propagateBeacon(sender, onReceive) {
      for (const receiver of devices) {
        if (
          receiver.scan &&
          isInRange(receiver, sender) &&
          !sampleBoolean(random, model.beaconLossProbability)
        ) {
          onReceive(receiver, getRssi(receiver, sender));
        }
      }
    },

    *connect({isReachable}) {
      do {
        yield model.connectDelayMs;
      } while (!isReachable());
      return !sampleBoolean(random, model.connectFailureProbability);
    },

    *setUpLink() {
      yield model.openDelayMs;
      return true;
    },

    *transferSegment(link, chunks) {
      yield chunks.length * model.chunkDelayMs;
      return !sampleBoolean(random, model.linkLossProbability);
    },
  };
}
