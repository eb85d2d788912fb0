import {sampleBoolean, sampleNormal} from '../distributions';
import parameters from '../radio-model.json';

const {connection, transfer} = parameters;

// 3 bytes of ATT header and 4 of L2CAP header.
const CHUNK_HEADER_BYTES = 7;
const MTU_REQUEST_BYTES = 3;
const SUBSCRIBE_REQUEST_BYTES = 2;

function getPacketPayloadBytes(mtu) {
  const deviceClass = transfer.deviceClasses.findLast(
    ({mtuBytes}) => mtuBytes <= mtu,
  );
  return deviceClass.linkLayerPayloadBytes;
}

/** Returns `{durationMs, airtimeMs}` for `chunkCount` chunks of `byteCount` in total, without loss. */
export function getTransferCost({
  mtu,
  byteCount,
  chunkCount,
  intervalMs,
  isStreaming,
}) {
  const frameBytes = Math.ceil(byteCount / chunkCount) + CHUNK_HEADER_BYTES;
  const packetsPerChunk = Math.ceil(frameBytes / getPacketPayloadBytes(mtu));
  const packetCount = chunkCount * packetsPerChunk;
  const packetMs =
    transfer.packetOverheadMs +
    (frameBytes / packetsPerChunk) * transfer.airtimePerByteMs;
  const packetsPerEvent = Math.min(
    transfer.maximumPacketsPerEvent,
    Math.floor(transfer.connectionEventLengthMs / packetMs),
  );
  const airtimeMs = packetCount * packetMs;
  const dispatchMs = transfer.applicationDelayPerOperationMs;
  if (isStreaming) {
    const eventCount = Math.ceil(packetCount / packetsPerEvent);
    return {airtimeMs, durationMs: eventCount * intervalMs + dispatchMs};
  }
  const eventsPerChunk =
    transfer.intervalsPerRoundTrip +
    Math.ceil(packetsPerChunk / packetsPerEvent) -
    1;
  return {
    airtimeMs,
    durationMs: chunkCount * (eventsPerChunk * intervalMs + dispatchMs),
  };
}

/** Returns the `setUpLink` and `transferSegment` generators of the crowd physics. */
export function createDataChannels({model, random, paths, slots}) {
  // The sum of the duty cycles of all transfers in progress.
  let load = 0;

  /** A controller serves its links in turn, so the busier end can lengthen the interval. */
  function getIntervalMs({central, peripheral}) {
    const linkCount = Math.max(
      slots.getLinkCount(central),
      slots.getLinkCount(peripheral),
    );
    return Math.max(
      transfer.defaultConnectionIntervalMs,
      linkCount * transfer.connectionEventLengthMs,
    );
  }

  /** Waits `durationMs`, extended by the retransmissions that fading and other links cause. */
  function* occupyChannels(link, {durationMs, airtimeMs}) {
    const {interfererRatio} = paths.getPath(link.peripheral, link.central);
    const collisionSurvival = Math.exp(
      (-2 * load * interfererRatio) / transfer.channelCount,
    );
    const dutyCycle = airtimeMs / durationMs;
    load += dutyCycle;
    try {
      yield (
        durationMs /
        (collisionSurvival * (1 - transfer.basePacketLossProbability))
      );
    } finally {
      load -= dutyCycle;
    }
  }

  function transferBytes(link, size, isStreaming) {
    const intervalMs = getIntervalMs(link);
    return occupyChannels(
      link,
      getTransferCost({...size, mtu: link.mtu, intervalMs, isStreaming}),
    );
  }

  function sendRequest(link, byteCount) {
    return transferBytes(link, {byteCount, chunkCount: 1}, false);
  }

  function discoverServices(link) {
    const slowdown = getIntervalMs(link) / transfer.defaultConnectionIntervalMs;
    const spread = Math.exp(
      connection.serviceDiscoveryLogStandardDeviation * sampleNormal(random),
    );
    return occupyChannels(link, {
      durationMs: connection.serviceDiscoveryMedianMs * spread * slowdown,
      airtimeMs: connection.serviceDiscoveryAirtimeMs,
    });
  }

  return {
    *setUpLink(link) {
      yield* sendRequest(link, MTU_REQUEST_BYTES);
      yield* discoverServices(link);
      if (sampleBoolean(random, connection.setupFailureProbability)) {
        yield connection.setupFailureDelayMs;
        return false;
      }
      if (model.isStreaming) {
        yield* sendRequest(link, SUBSCRIBE_REQUEST_BYTES);
      }
      return true;
    },

    *transferSegment(link, chunks) {
      const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
      yield* transferBytes(
        link,
        {byteCount, chunkCount: chunks.length},
        model.isStreaming,
      );
      return true;
    },
  };
}
