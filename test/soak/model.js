import {MINUTE_MS, SECOND_MS} from '../../src/domain/limits';

/** The longest interval between two ticks of the runtime, plus time for their writes. */
export const TICK_TOLERANCE_MS = MINUTE_MS + 2 * SECOND_MS;

const TIMER_TOLERANCE_MS = SECOND_MS;

/**
 * Returns what a phone without an account is expected to hold. The model changes only when the user
 * acts, a thunk confirms or billing reports. It uses none of the app's rules.
 */
export function createModel() {
  return {
    hasAccount: false,
    mayHaveFile: false,
    mayBeUnreadable: false,
    isAgeVerified: false,
    isRadarOn: false,
    hasBackgroundRadar: false,
    buzzAudience: 'everyone',
    // The `getProfileNumber` of the profile that the user chose to broadcast.
    chosenProfileNumber: null,
    // The end of the subscription, in the phone's wall time. 0 without one.
    proExpiresAt: 0,
    // `{id, note}` by `peerId`.
    contacts: new Map(),
    // What Undo would restore.
    deletedContacts: [],
    // `{route, earlierBuzzIds}` by `peerId`. For `route`, see `buildRoute`.
    blocks: new Map(),
    // The `getElapsedMs` at which each encounter ID was first found in the file.
    captureTimes: new Map(),
  };
}

/**
 * A username is `u<phone>_<profile>_v<version>` and a link is `u<phone>_<profile>_link<index>`, so
 * the bytes on the medium name their owner.
 */
export function getProfileNumber(text) {
  return Number(text.split('_')[1]);
}

/** The text of every buzz. Buzzes with the same route have the same sender tag. */
export function buildRoute(sender, recipientUsername) {
  return `${sender.name}.${sender.installCount} to ${recipientUsername}`;
}

/** Returns the time that has passed for the user: running time plus sleep. */
export function getElapsedMs(user) {
  return user.phone.clock.getMonotonicTimeMs() + user.sleepDurationMs;
}

/** Returns whether a tick has followed the last forward jump, so the app has seen the time. */
export function hasSeenClock(user) {
  const monotonicMs = user.phone.clock.getMonotonicTimeMs();
  return monotonicMs >= user.lastSleepEndMs + TICK_TOLERANCE_MS;
}

/** Returns whether the app must treat the account as free by now. */
export function isFree(user) {
  const {model, phone} = user;
  return (
    model.proExpiresAt === 0 ||
    (hasSeenClock(user) &&
      phone.clock.getTimeMs() >= model.proExpiresAt + TIMER_TOLERANCE_MS)
  );
}

/** Returns whether a tick has followed the last disturbance, so every retry has succeeded. */
export function isSettled(user) {
  const monotonicMs = user.phone.clock.getMonotonicTimeMs();
  return monotonicMs >= user.disturbanceEndMs + TICK_TOLERANCE_MS;
}

/** Records a restart, clock jump or entitlement change, or a fault that lasts `durationMs`. */
export function recordDisturbance(user, durationMs = 0) {
  user.disturbanceCount += 1;
  user.disturbanceEndMs = Math.max(
    user.disturbanceEndMs,
    user.phone.clock.getMonotonicTimeMs() + durationMs,
  );
}
