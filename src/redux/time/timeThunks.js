import {updateAccount} from '../../database/accountRepository';
import {
  deleteExpiredBuzzes,
  shiftBuzzTimes,
} from '../../database/buzzRepository';
import {
  deleteExpiredEncounters,
  shiftEncounterTimes,
} from '../../database/encounterRepository';
import {MINUTE_MS, SECOND_MS} from '../../domain/limits';
import {accountUpdated, selectAccount} from '../account/accountSlice';
import {recordTimesShifted, recordsPurged} from './timeActions';
import {clockJumpedForward, clockTicked, selectWallOffsetMs} from './timeSlice';

const MIN_CLOCK_JUMP_MS = 2 * SECOND_MS;
const CHECKPOINT_INTERVAL_MS = MINUTE_MS;

/**
 * Returns `{nowMs, recordTimeMs}`, as described in `timeSlice`. A forward jump cannot be told from
 * time spent asleep or closed, and counts as elapsed time.
 */
export function readClock() {
  return (dispatch, getState, {clock}) => {
    const nowMs = clock.getTimeMs();
    const jumpMs = Math.round(
      nowMs - clock.getMonotonicTimeMs() - selectWallOffsetMs(getState()),
    );
    if (jumpMs >= MIN_CLOCK_JUMP_MS) {
      dispatch(clockJumpedForward({deltaMs: jumpMs, nowMs}));
    }
    const isSetBack = jumpMs <= -MIN_CLOCK_JUMP_MS;
    return {nowMs, recordTimeMs: isSetBack ? nowMs - jumpMs : nowMs};
  };
}

function isCheckpointDue(account, {nowMs, recordTimeMs}) {
  return (
    account !== null &&
    (nowMs !== recordTimeMs ||
      nowMs - account.clockCheckpointAt >= CHECKPOINT_INTERVAL_MS)
  );
}

/**
 * Resolves `task(transaction, nowMs)`, for a transaction that stamps or compares encounters and
 * buzzes. If the clock was set back, first moves their times back equally, so no lifetime or limit
 * is extended. Also stores the checkpoint that reveals such a jump to the next start.
 */
export function runTimedTransaction(task) {
  return async (dispatch, getState, {database}) => {
    let changes = null;
    let shiftMs = 0;
    const result = await database.transaction(async transaction => {
      const account = selectAccount(getState());
      const time = dispatch(readClock());
      if (isCheckpointDue(account, time)) {
        changes = {clockCheckpointAt: time.nowMs};
        await updateAccount(transaction, account.id, changes);
      }
      shiftMs = time.nowMs - time.recordTimeMs;
      if (shiftMs !== 0) {
        await shiftEncounterTimes(transaction, shiftMs);
        await shiftBuzzTimes(transaction, shiftMs);
      }
      return task(transaction, time.nowMs);
    });
    if (changes) {
      dispatch(accountUpdated(changes));
    }
    if (shiftMs !== 0) {
      dispatch(recordTimesShifted(shiftMs));
    }
    return result;
  };
}

export function purgeExpiredRecords() {
  return async dispatch => {
    dispatch(clockTicked(dispatch(readClock())));
    const purgedAt = await dispatch(
      runTimedTransaction(async (transaction, nowMs) => {
        await deleteExpiredEncounters(transaction, nowMs);
        await deleteExpiredBuzzes(transaction, nowMs);
        return nowMs;
      }),
    );
    dispatch(recordsPurged(purgedAt));
  };
}

/** Publishes the time to screens, and stores the checkpoint when it is due. */
export function tickClock() {
  return async (dispatch, getState) => {
    const time = dispatch(readClock());
    dispatch(clockTicked(time));
    if (isCheckpointDue(selectAccount(getState()), time)) {
      await dispatch(runTimedTransaction(() => {}));
    }
  };
}
