import {sampleNormal} from '../distributions';
import {getMeanRssi, isInRange} from '../propagation';
import parameters from '../radio-model.json';

const {room, advertising} = parameters;

export const ADVERTISING_PERIOD_MS =
  advertising.balancedIntervalMs + advertising.meanRandomDelayMs;

/**
 * Returns the signal paths between `devices`. A path is one direction of a pair in range:
 * - `rssi` is the smoothed signal at the receiver, in dBm.
 * - `interfererRatio` is the share of the room whose packets are strong enough to destroy one on
 *   this path. The others are below the capture threshold.
 * - `beaconSurvival` and `requestSurvival` are the unslotted ALOHA probabilities that no such
 *   advertisement overlaps a beacon or a connect request.
 */
export function createPathTable(devices, random) {
  const noiseBySender = new WeakMap();
  const beaconPathsBySender = new Map();
  let pathsBySender = null;

  function sampleNoise(shadowingDb) {
    return (
      shadowingDb + room.rssiEstimateStandardDeviationDb * sampleNormal(random)
    );
  }

  /** Shadowing is fixed per pair, and the estimation error per direction. */
  function getNoiseDb(sender, receiver) {
    if (!noiseBySender.get(sender).has(receiver)) {
      const shadowingDb =
        room.shadowingStandardDeviationDb * sampleNormal(random);
      noiseBySender.get(sender).set(receiver, sampleNoise(shadowingDb));
      noiseBySender.get(receiver).set(sender, sampleNoise(shadowingDb));
    }
    return noiseBySender.get(sender).get(receiver);
  }

  function addPathsTo(receiver) {
    const signals = [...devices]
      .filter(sender => isInRange(sender, receiver))
      .map(sender => ({
        sender,
        rssi: getMeanRssi(sender, receiver) + getNoiseDb(sender, receiver),
      }))
      .sort((signal, other) => other.rssi - signal.rssi);
    const otherAdvertiserCount =
      signals.length - 1 + advertising.unrelatedAdvertiserCount;
    const packetsPerMs =
      (otherAdvertiserCount * advertising.scanResponseLoadFactor) /
      ADVERTISING_PERIOD_MS;

    let interfererCount = 0;
    for (const {sender, rssi} of signals) {
      while (signals[interfererCount]?.rssi > rssi - room.captureThresholdDb) {
        interfererCount += 1;
      }
      const interfererRatio = interfererCount / signals.length;
      const collisionsPerMs = packetsPerMs * interfererRatio;
      pathsBySender.get(sender).set(receiver, {
        rssi,
        interfererRatio,
        beaconSurvival: Math.exp(
          -collisionsPerMs * 2 * advertising.packetAirtimeMs,
        ),
        requestSurvival: Math.exp(
          -collisionsPerMs * parameters.connection.requestVulnerablePeriodMs,
        ),
      });
    }
  }

  function buildPaths() {
    pathsBySender = new Map();
    for (const device of devices) {
      pathsBySender.set(device, new Map());
      if (!noiseBySender.has(device)) {
        noiseBySender.set(device, new WeakMap());
      }
    }
    devices.forEach(addPathsTo);
  }

  /** Returns the paths from `sender`, by receiver. */
  function getPathsFrom(sender) {
    if (!pathsBySender) {
      buildPaths();
    }
    return pathsBySender.get(sender);
  }

  /** Returns the paths from `sender` as parallel arrays, for the loop that runs at every beacon. */
  function getBeaconPaths(sender) {
    if (!beaconPathsBySender.has(sender)) {
      const paths = getPathsFrom(sender);
      beaconPathsBySender.set(sender, {
        receivers: [...paths.keys()],
        rssis: Float64Array.from(paths.values(), path => path.rssi),
        survivals: Float64Array.from(
          paths.values(),
          path => path.beaconSurvival,
        ),
      });
    }
    return beaconPathsBySender.get(sender);
  }

  return {
    getBeaconPaths,
    /** Returns undefined if the devices are out of range or one was removed. */
    getPath: (sender, receiver) => getPathsFrom(sender)?.get(receiver),
    invalidatePaths() {
      pathsBySender = null;
      beaconPathsBySender.clear();
    },
  };
}
