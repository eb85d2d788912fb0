import {
  BUZZ_PEER_INTERVAL_MS,
  BUZZ_TIMEOUT_MS,
  HOUR_MS,
  MAX_BUZZES_PER_HOUR,
  MINUTE_MS,
} from './limits';

/** Returns the milliseconds until fewer than `maxCount` of `buzzes` lie within `windowMs`. */
function getWaitMs(buzzes, maxCount, windowMs, nowMs) {
  const descendingTimes = buzzes.map(buzz => buzz.at).sort((a, b) => b - a);
  if (descendingTimes.length < maxCount) {
    return 0;
  }
  return Math.max(0, descendingTimes[maxCount - 1] + windowMs - nowMs);
}

function getLimit(peerBuzzes, allBuzzes, nowMs) {
  const peerWaitMs = getWaitMs(peerBuzzes, 1, BUZZ_PEER_INTERVAL_MS, nowMs);
  const hourlyWaitMs = getWaitMs(
    allBuzzes,
    MAX_BUZZES_PER_HOUR,
    HOUR_MS,
    nowMs,
  );
  const waitMs = Math.max(peerWaitMs, hourlyWaitMs);
  if (waitMs === 0) {
    return null;
  }
  return {
    error: hourlyWaitMs > peerWaitMs ? 'hourly_limit' : 'peer_limit',
    waitMinutes: Math.ceil(waitMs / MINUTE_MS),
  };
}

/**
 * Returns `{error, waitMinutes}` if the stored `buzzes` forbid sending one to `peerId` at `nowMs`,
 * and null otherwise.
 */
export function getSendLimit(buzzes, peerId, nowMs) {
  const sentBuzzes = buzzes.filter(
    buzz => buzz.direction === 'out' && buzz.usesQuota,
  );
  const peerBuzzes = sentBuzzes.filter(buzz => buzz.peerId === peerId);
  return getLimit(peerBuzzes, sentBuzzes, nowMs);
}

/**
 * Returns whether a buzz from `peerId` or `senderTag` breaks that sender's own limits.
 * An earlier buzz can arrive up to `BUZZ_TIMEOUT_MS` after it was sent, so the windows are that
 * much shorter here; otherwise a permitted buzz could be dropped.
 */
export function exceedsReceiveLimit(buzzes, {peerId, senderTag}, nowMs) {
  const senderBuzzes = buzzes.filter(
    buzz =>
      buzz.direction === 'in' &&
      (buzz.peerId === peerId || buzz.senderTag === senderTag),
  );
  return getLimit(senderBuzzes, senderBuzzes, nowMs + BUZZ_TIMEOUT_MS) !== null;
}
