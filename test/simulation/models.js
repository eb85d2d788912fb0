/**
 * A model is a table of settings plus `createPhysics(environment)`. Override a setting by
 * spreading: `{...RELIABLE_MODEL, sightingIntervalMs: 10000}`.
 *
 * The medium implements the `Radio` interface; the physics decides what arrives, and when:
 * - `getRssi(receiver, sender)`, in dBm.
 * - `getFirstBeaconDelayMs()`, `getBeaconIntervalMs()`, and `propagateBeacon(sender, onReceive)`,
 *   which calls `onReceive(receiver, rssi)` for each scanning device that receives the beacon.
 * - `connect(attempt)`, `setUpLink(link)` and `transferSegment(link, chunks)` are generators that
 *   yield delays in milliseconds and return whether the operation succeeded.
 * - `closeNotificationDelayMs` passes before a side learns that its link has ended.
 * - `handleLinkClose(link)`, and `handleLayoutChange()` after a device is added, moved or removed.
 */
import {createCrowdPhysics} from './crowd/crowdPhysics';
import {createReliablePhysics} from './reliablePhysics';

/** Short fixed delays, no contention and, unless a probability is overridden, no loss. */
export const RELIABLE_MODEL = {
  createPhysics: createReliablePhysics,
  sightingIntervalMs: 1000,
  connectDelayMs: 50,
  openDelayMs: 50,
  chunkDelayMs: 2,
  groupCreationDelayMs: 300,
  groupJoinDelayMs: 300,
  groupTransferDelayMs: 20,
  beaconLossProbability: 0,
  connectFailureProbability: 0,
  // Applies to each segment of a message. A lost segment ends the link.
  linkLossProbability: 0,
};

/** The latency, loss and contention of `radio-model.json`. */
export const CROWD_MODEL = {
  createPhysics: createCrowdPhysics,
  // False makes every chunk a request and a response, as in a sequence of GATT reads.
  isStreaming: true,
  // `radio-model.json` omits Wi-Fi Direct. These three delays are assumed.
  groupCreationDelayMs: 6000,
  groupJoinDelayMs: 3000,
  groupTransferDelayMs: 100,
};
