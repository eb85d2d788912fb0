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
import {saveAccountChanges} from '../account/accountThunks';
import {recordTimesShifted, recordsPurged} from './timeActions';
import {clockTicked, selectWallOffsetMs, wallOffsetChanged} from './timeSlice';

const MIN_CLOCK_JUMP_MS = 2 * SECOND_MS;
const CHECKPOINT_INTERVAL_MS = MINUTE_MS;

function handleClockJump(jumpMs, nowMs) {
  return async (dispatch, getState, {database}) => {
    const account = selectAccount(getState());
    const changes = {clockCheckpointAt: nowMs};
    // Dispatched before the write, so that a concurrent caller does not apply the same jump.
    dispatch(wallOffsetChanged(jumpMs));
    if (!account) {
      return;
    }
    try {
      await database.transaction(async transaction => {
        await updateAccount(transaction, account.id, changes);
        if (jumpMs < 0) {
          await shiftEncounterTimes(transaction, jumpMs);
          await shiftBuzzTimes(transaction, jumpMs);
        }
      });
    } catch (error) {
      dispatch(wallOffsetChanged(-jumpMs));
      throw error;
    }
    dispatch(accountUpdated(changes));
    if (jumpMs < 0) {
      dispatch(recordTimesShifted(jumpMs));
    }
  };
}

/**
 * Resolves the wall time for stamping or comparing encounters and buzzes. If the clock was set back,
 * first moves their times back equally, so no lifetime or limit is extended. A forward jump cannot
 * be told from sleep, and counts as elapsed time.
 */
export function readRecordTime() {
  return async (dispatch, getState, {clock}) => {
    const nowMs = clock.getTimeMs();
    const jumpMs = Math.round(
      nowMs - clock.getMonotonicTimeMs() - selectWallOffsetMs(getState()),
    );
    if (Math.abs(jumpMs) >= MIN_CLOCK_JUMP_MS) {
      await dispatch(handleClockJump(jumpMs, nowMs));
    }
    return nowMs;
  };
}

/** Publishes the time to screens, and stores it once a minute for the next start. */
export function tickClock() {
  return async (dispatch, getState, {clock}) => {
    dispatch(clockTicked(clock.getTimeMs()));
    const nowMs = await dispatch(readRecordTime());
    const account = selectAccount(getState());
    if (
      account &&
      nowMs - account.clockCheckpointAt >= CHECKPOINT_INTERVAL_MS
    ) {
      await dispatch(saveAccountChanges({clockCheckpointAt: nowMs}));
    }
  };
}

export function purgeExpiredRecords() {
  return async (dispatch, getState, {clock, database}) => {
    dispatch(clockTicked(clock.getTimeMs()));
    const nowMs = await dispatch(readRecordTime());
    await database.transaction(async transaction => {
      await deleteExpiredEncounters(transaction, nowMs);
      await deleteExpiredBuzzes(transaction, nowMs);
    });
    dispatch(recordsPurged(nowMs));
  };
}
