import {sampleBoolean, sampleIndex, sampleUniform} from '../distributions';
import parameters from '../radio-model.json';
import {ADVERTISING_PERIOD_MS} from './pathTable';

const {room, advertising, connection, transfer} = parameters;

// The initiator listens only part of the time, so it misses some advertising events.
const RETRY_PERIOD_MS =
  ADVERTISING_PERIOD_MS / connection.initiatorScanDutyRatio;

function sampleLatencyMs(random) {
  const widthMs = connection.latencyHistogramBucketWidthMs;
  const startMs =
    sampleIndex(random, connection.latencyHistogramCounts) * widthMs;
  return sampleUniform(
    random,
    Math.max(startMs, connection.minimumLatencyMs),
    startMs + widthMs,
  );
}

/** Returns the `connect(attempt)` generator of the crowd physics. */
export function createConnectProcedure({clock, random, paths, slots}) {
  const requests = new Set();
  const acceptTimesMs = new WeakMap();

  function sampleBeaconWaitMs({central, peripheral}) {
    const survival = paths.getPath(peripheral, central)?.beaconSurvival ?? 1;
    let waitMs = 0;
    while (!sampleBoolean(random, survival)) {
      waitMs += RETRY_PERIOD_MS;
    }
    return waitMs;
  }

  /** A peripheral needs a free slot, and accepts one connection per advertising event. */
  function isConnectable({peripheral, isReachable}) {
    const acceptTimeMs = acceptTimesMs.get(peripheral) ?? -Infinity;
    return (
      isReachable() &&
      slots.canAccept(peripheral) &&
      clock.getMonotonicTimeMs() - acceptTimeMs >= ADVERTISING_PERIOD_MS
    );
  }

  /** A request collides with advertisements, and with requests that answer the same event. */
  function getRequestSurvival(request) {
    const {central, peripheral, timeMs} = request;
    const path = paths.getPath(central, peripheral);
    const competitors = [...requests].filter(
      other =>
        other !== request &&
        other.peripheral === peripheral &&
        Math.abs(other.timeMs - timeMs) < ADVERTISING_PERIOD_MS &&
        paths.getPath(other.central, peripheral)?.rssi >
          path.rssi - room.captureThresholdDb,
    );
    return (
      (1 - connection.baseFailureProbability) *
      path.requestSurvival *
      (1 - 1 / advertising.channelCount) ** competitors.length
    );
  }

  return function* connect(attempt) {
    const {central, peripheral} = attempt;
    while (!slots.canInitiate(central)) {
      yield transfer.defaultConnectionIntervalMs;
    }
    const request = {central, peripheral, timeMs: 0};
    requests.add(request);
    try {
      let delayMs = sampleLatencyMs(random);
      do {
        delayMs += sampleBeaconWaitMs(attempt);
        request.timeMs = clock.getMonotonicTimeMs() + delayMs;
        yield delayMs;
        delayMs = RETRY_PERIOD_MS * sampleUniform(random, 0.5, 1.5);
      } while (!isConnectable(attempt));

      if (sampleBoolean(random, getRequestSurvival(request))) {
        acceptTimesMs.set(peripheral, clock.getMonotonicTimeMs());
        return true;
      }
      yield connection.failureReportDelayMs;
      return false;
    } finally {
      requests.delete(request);
    }
  };
}
