import {ScanMode} from '../../../src/domain/radio';
import {sampleBoolean, sampleUniform} from '../distributions';
import parameters from '../radio-model.json';
import {createSeededRandom} from '../seededRandom';
import {createConnectProcedure} from './connectProcedure';
import {createDataChannels} from './dataChannels';
import {createLinkSlots} from './linkSlots';
import {ADVERTISING_PERIOD_MS, createPathTable} from './pathTable';

const {advertising, scanning, transfer} = parameters;

const SCAN_WINDOWS_MS = {
  [ScanMode.FOREGROUND]: scanning.lowLatencyWindowMs,
  [ScanMode.BACKGROUND]: scanning.lowPowerWindowMs,
};
const RADIO_SHARE_PER_LINK =
  transfer.connectionEventLengthMs / transfer.defaultConnectionIntervalMs;

function isScanWindowOpen(scan, nowMs) {
  const phaseMs = (nowMs - scan.startTimeMs) % scanning.intervalMs;
  return phaseMs < SCAN_WINDOWS_MS[scan.mode];
}

/** Returns physics with the latency, loss and contention of `radio-model.json`. */
export function createCrowdPhysics({clock, model, seed, random, devices}) {
  // A separate generator gives every policy the same signal strengths for one seed.
  const paths = createPathTable(devices, createSeededRandom(`paths:${seed}`));
  const slots = createLinkSlots(clock);

  function getReceptionProbability({receiver, beaconSurvival}) {
    const scanTimeRatio = Math.max(
      scanning.minimumRadioAvailabilityRatio,
      1 - slots.getLinkCount(receiver) * RADIO_SHARE_PER_LINK,
    );
    return (
      (1 - advertising.baseLossProbability) * beaconSurvival * scanTimeRatio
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
      for (const path of paths.getPathsFrom(sender).values()) {
        const {scan} = path.receiver;
        if (
          scan &&
          isScanWindowOpen(scan, nowMs) &&
          sampleBoolean(random, getReceptionProbability(path))
        ) {
          onReceive(path.receiver, path.rssi);
        }
      }
    },
  };
}
