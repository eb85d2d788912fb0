import {ScanMode} from '../domain/radio';
import {ignoreExpectedError} from './expectedErrors';
import {
  BACKGROUND_BATCH_DURATION_MS,
  BACKGROUND_BATCH_INTERVAL_MS,
  BUZZ_CONNECT_TIMEOUT_MS,
  CONNECT_TIMEOUT_MS,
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
  targets,
  buzzSender,
  getIdentity,
  getScanMode,
}) {
  let pendingAttempt = null;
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

  function wakeAt(timeMs) {
    wake(Math.max(0, Math.ceil(timeMs - clock.getMonotonicTimeMs())));
  }

  function cancelAttempt() {
    if (pendingAttempt && !pendingAttempt.isCancelled) {
      pendingAttempt.isCancelled = true;
      pendingAttempt.cancel();
    }
  }

  async function connectTo(target, {isForBuzz = false, isRelay = false}) {
    const {handle} = target;
    const timeoutMs = isForBuzz ? BUZZ_CONNECT_TIMEOUT_MS : CONNECT_TIMEOUT_MS;
    const startedAt = clock.getMonotonicTimeMs();
    const {promise, cancel} = radio.connect(handle, timeoutMs);
    const attempt = {
      target,
      handle,
      startedAt,
      isForBuzz,
      isRelay,
      cancel,
      isCancelled: false,
    };
    pendingAttempt = attempt;
    const connection = await promise.catch(ignoreExpectedError);
    pendingAttempt = null;
    if (attempt.isCancelled) {
      connection?.close();
      wake();
    } else if (connection) {
      wake();
      await sessions.runOutgoingSession(connection, target);
      targets.recordSessionEnd(attempt);
    } else {
      targets.recordFailure(attempt);
      // A connect can fail at once, and a buzz ignores the backoff.
      wakeAt(startedAt + MIN_BACKOFF_MS);
    }
  }

  /** A recipient that failed and stays silent has probably rotated, and its new ID must be fetched. */
  function hasVanished(sighting) {
    const silenceMs = clock.getMonotonicTimeMs() - sighting.lastSeenAt;
    return (
      silenceMs >= BUZZ_CONNECT_TIMEOUT_MS &&
      !backoff.isHeardSinceFailure(sighting)
    );
  }

  function listBuzzTargets() {
    return buzzSender
      .listWaitingBuzzes()
      .map(buzz => peers.findPeer(buzz.peerId)?.sighting)
      .filter(
        sighting =>
          sighting && sighting.handle !== null && !hasVanished(sighting),
      );
  }

  /** With a backlog, a link to any phone is useful, because it can relay. */
  function isObsolete({target, handle, isForBuzz, isRelay}, buzzTargets) {
    if (isForBuzz || buzzTargets.length > 0) {
      return !buzzTargets.some(sighting => sighting.handle === handle);
    }
    const isUseful =
      isRelay || targets.isIncomplete(target) || sightings.hasBacklog();
    return !isUseful || sessions.isInSession(target);
  }

  function isBetweenBackgroundBatches() {
    const elapsedMs = clock.getMonotonicTimeMs() - batchStartedAt;
    return (
      getScanMode() === ScanMode.BACKGROUND &&
      elapsedMs >= BACKGROUND_BATCH_DURATION_MS &&
      elapsedMs < BACKGROUND_BATCH_INTERVAL_MS
    );
  }

  /** Opens no other link while that of a buzz is being set up, because links slow each other. */
  function connectToBuzzTarget(buzzTargets) {
    const target = buzzTargets.find(
      ({handle}) => !sessions.hasOutgoingSession(handle),
    );
    if (target) {
      connectTo(target, {isForBuzz: true});
    }
  }

  function connectToNextTarget() {
    const nowMs = clock.getMonotonicTimeMs();
    const {target, isRelay, hasWork} = targets.selectTarget();
    if (target) {
      if (nowMs - batchStartedAt >= BACKGROUND_BATCH_INTERVAL_MS) {
        batchStartedAt = nowMs;
      }
      connectTo(target, {isRelay});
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
      connectToBuzzTarget(buzzTargets);
    } else if (isBetweenBackgroundBatches() && !hasWaitingBuzz) {
      wakeAt(batchStartedAt + BACKGROUND_BATCH_INTERVAL_MS);
    } else if (sessions.countOutgoingSessions() < MAX_OUTGOING_SESSION_COUNT) {
      connectToNextTarget();
    }
  }

  return {wake, cancelAttempt};
}
