import {ENCOUNTER_LIFETIME_MS} from './limits';

/** Returns the deletion time of an encounter or buzz that was captured at `capturedAt`. */
export function getExpiryTime(capturedAt) {
  return capturedAt + ENCOUNTER_LIFETIME_MS;
}

/** Returns whether `record`, an encounter or a buzz, has expired at `nowMs`. */
export function isExpired(record, nowMs) {
  return record.expiresAt <= nowMs;
}
