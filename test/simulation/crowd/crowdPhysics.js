import {ScanMode} from '../../../src/domain/radio';
import {sampleBoolean, sampleUniform} from '../distributions';
import parameters from '../radio-model.json';
import {createSeededRandom} from '../seededRandom';
import {createConnectProcedure} from './connectProcedure';
import {createDataChannels} from './dataChannels';
import {createLinkSlots} from './linkSlots';
import {ADVERTISING_PERIOD_MS, createPathTable} from './pathTable';

const {advertising, scanning, transfer} = parameters;

const RADIO_SHARE_PER_LINK =
  transfer.connectionEventLengthMs / transfer.defaultConnectionIntervalMs;

function isScanWindowOpen(scan, nowMs) {
  const windowMs =
    scan.mode === ScanMode.BACKGROUND
      ? scanning.balancedWindowMs
      : scanning.lowLatencyWindowMs;
  return (
    windowMs === scanning.intervalMs ||
    (nowMs - scan.startTimeMs) % scanning.intervalMs < windowMs
  );
}

/** Returns physics with the latency, loss and contention of `radio-model.json`. */
export function createCrowdPhysics({clock, model, seed, random, devices}) {
  // A separate generator gives every policy the same signal strengths for one seed.
  const paths = createPathTable(devices, createSeededRandom(`paths:${seed}`));
  const slots = createLinkSlots(clock);

  /** The share of time that the links of `device` leave for scanning. */
  function getScanTimeRatio(device) {
    return Math.max(
      scanning.minimumRadioAvailabilityRatio,
      1 - slots.getLinkCount(device) * RADIO_SHARE_PER_LINK,
    );
  }

  return {
    ...createDataChannels({model, random, paths, slots}),
    connect: createConnectProcedure({clock, random, paths, slots}),
    closeNotificationDelayMs: transfer.defaultConnectionIntervalMs,
    handleLayoutChange: paths.invalidatePaths,
    handleLinkClose: slots.releaseSlots,
    getRssi: (receiver, sender) => paths.getPath(sender, receiver).rssi,
    getFirstBeaconDelayMs: () =>
      sampleUniform(random, 0, ADVERTISING_PERIOD_MS),
    getBeaconIntervalMs: () =>
      advertising.balancedIntervalMs +
      sampleUniform(random, 0, 2 * advertising.meanRandomDelayMs),

    propagateBeacon(sender, onReceive) {
      const nowMs = clock.getMonotonicTimeMs();
      const {receivers, rssis, survivals} = paths.getBeaconPaths(sender);
      for (let index = 0; index < receivers.length; index += 1) {
        const receiver = receivers[index];
        const probability =
          (1 - advertising.baseLossProbability) *
          survivals[index] *
          getScanTimeRatio(receiver);
        if (
          receiver.scan &&
          isScanWindowOpen(receiver.scan, nowMs) &&
          sampleBoolean(random, probability)
        ) {
          onReceive(receiver, rssis[index]);
        }
      }
    },
  };
}
