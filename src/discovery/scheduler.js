import {ScanMode} from '../domain/radio';
import {ignoreExpectedError} from './expectedErrors';
import {needsConfirmation} from './targetSelector';
import {
  BACKGROUND_BATCH_DURATION_MS,
  BACKGROUND_BATCH_INTERVAL_MS,
  BUZZ_CONNECT_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
  FAIRNESS_ATTEMPT_INTERVAL,
  MAX_OUTGOING_SESSION_COUNT,
  MIN_BACKOFF_MS,
  SCHEDULER_POLL_INTERVAL_MS,
} from './tuning';

/** Opens outgoing connections, one pending connect at a time. A buzz precedes all other work. */
export function createScheduler({
  radio,
  clock,
  sightings,
  peers,
  sessions,
  backoff,
  buzzSender,
  selectTarget,
  getIdentity,
  getScanMode,
}) {
  let pendingAttempt = null;
  let attemptCount = 0;
  let hasLastAttemptFailed = false;
  let batchStartedAt = -Infinity;
  let timer = null;
  let timerDueAt = Infinity;

  /** Plans the next connection after at most `delayMs`. O(1). */
  function wake(delayMs = 0) {
    const dueAt = clock.getMonotonicTimeMs() + delayMs;
    if (dueAt < timerDueAt) {
      clock.clearTimeout(timer);
      timerDueAt = dueAt;
      timer = clock.setTimeout(planConnection, delayMs);
    }
  }

  function cancelAttempt() {
    if (pendingAttempt && !pendingAttempt.isCancelled) {
      pendingAttempt.isCancelled = true;
      pendingAttempt.cancel();
    }
  }

  function recordOutcome({target, handle, startedAt}, thumbnailOwner) {
    const isSuccessful =
      target.peer &&
      !needsConfirmation(target) &&
      !thumbnailOwner?.needsThumbnail;
    hasLastAttemptFailed = !isSuccessful;
    if (isSuccessful) {
      backoff.recordSuccess(handle);
    } else if (target.ephemeralId === null && sightings.isUnresolved(target)) {
      backoff.startCooldown(handle, startedAt);
    } else {
      backoff.recordFailure(handle, startedAt);
    }
  }

  async function connectTo(target, isForBuzz) {
    const {handle} = target;
    const timeoutMs = isForBuzz ? BUZZ_CONNECT_TIMEOUT_MS : CONNECT_TIMEOUT_MS;
    const thumbnailOwner = isForBuzz ? null : target.peer;
    const {promise, cancel} = radio.connect(handle, timeoutMs);
    const startedAt = clock.getMonotonicTimeMs();
    const attempt = {target, handle, startedAt, isForBuzz, cancel};
    pendingAttempt = attempt;
    attemptCount += 1;
    const connection = await promise.catch(ignoreExpectedError);
    pendingAttempt = null;
    if (attempt.isCancelled) {
      connection?.close();
      wake();
    } else if (connection) {
      hasLastAttemptFailed = false;
      wake();
      await sessions.runOutgoingSession(connection, target);
      recordOutcome(attempt, thumbnailOwner);
    } else {
      hasLastAttemptFailed = true;
      backoff.recordFailure(handle, startedAt);
      // A connect can fail at once, and a buzz ignores the backoff.
      wake(
        Math.max(0, startedAt + MIN_BACKOFF_MS - clock.getMonotonicTimeMs()),
      );
    }
  }

  /** Skips a recipient that has been silent since a failure: its new ID must be resolved first. */
  function listBuzzTargets() {
    return buzzSender
      .listWaitingBuzzes()
      .map(buzz => peers.findPeer(buzz.peerId)?.sighting)
      .filter(
        sighting =>
          sighting &&
          sighting.handle !== null &&
          backoff.isHeardSinceFailure(sighting) &&
          !sessions
            .listSessions()
            .some(session => session.target?.handle === sighting.handle),
      );
  }

  function isObsolete({target, handle, isForBuzz}, buzzTargets) {
    if (isForBuzz || buzzTargets.length > 0) {
      return !buzzTargets.some(sighting => sighting.handle === handle);
    }
    return sessions.isInSession(target) || !selectTarget(false).hasWork;
  }

  function isBetweenBackgroundBatches() {
    const elapsedMs = clock.getMonotonicTimeMs() - batchStartedAt;
    return (
      getScanMode() === ScanMode.BACKGROUND &&
      elapsedMs >= BACKGROUND_BATCH_DURATION_MS &&
      elapsedMs < BACKGROUND_BATCH_INTERVAL_MS
    );
  }

  function fetchNextTarget() {
    const nowMs = clock.getMonotonicTimeMs();
    const {target, hasWork} = selectTarget(
      hasLastAttemptFailed ||
        attemptCount % FAIRNESS_ATTEMPT_INTERVAL ===
          FAIRNESS_ATTEMPT_INTERVAL - 1,
    );
    if (target) {
      if (nowMs - batchStartedAt >= BACKGROUND_BATCH_INTERVAL_MS) {
        batchStartedAt = nowMs;
      }
      connectTo(target, false);
    } else if (hasWork) {
      wake(SCHEDULER_POLL_INTERVAL_MS);
    }
  }

  function planConnection() {
    timerDueAt = Infinity;
    if (!getIdentity()) {
      return;
    }
    sessions.listSessions().forEach(buzzSender.sendOnSession);
    const hasWaitingBuzz = buzzSender.listWaitingBuzzes().length > 0;
    if (hasWaitingBuzz) {
      wake(SCHEDULER_POLL_INTERVAL_MS);
    }
    const buzzTargets = listBuzzTargets();
    if (pendingAttempt) {
      if (isObsolete(pendingAttempt, buzzTargets)) {
        cancelAttempt();
      }
    } else if (buzzTargets.length > 0) {
      connectTo(buzzTargets[0], true);
    } else if (isBetweenBackgroundBatches() && !hasWaitingBuzz) {
      wake(
        Math.ceil(
          batchStartedAt +
            BACKGROUND_BATCH_INTERVAL_MS -
            clock.getMonotonicTimeMs(),
        ),
      );
    } else if (sessions.countOutgoingSessions() < MAX_OUTGOING_SESSION_COUNT) {
      fetchNextTarget();
    }
  }

  return {wake, cancelAttempt};
}
