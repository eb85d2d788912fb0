import {MINUTE_MS, PURGE_INTERVAL_MS, SECOND_MS} from '../domain/limits';
import {selectLoadedAccountId} from '../redux/app/selectLoadedAccountId';
import {selectRecentBuzzes} from '../redux/buzzes/buzzesSlice';
import {selectIsForeground} from '../redux/device/deviceSlice';
import {selectEncounters} from '../redux/history/historySlice';
import {selectEntitlement, selectHasProAccess} from '../redux/pro/proSlice';
import {synchronizeProAccess} from '../redux/pro/synchronizeProAccess';
import {
  detectPausedRadar,
  storeBackgroundRadarState,
} from '../redux/radar/radarThunks';
import {selectNowMs} from '../redux/time/timeSlice';
import {purgeExpiredRecords, tickClock} from '../redux/time/timeThunks';
import {observeStore} from './observeStore';
import {startInterval, startTimeout} from './timerControls';

const FOREGROUND_TICK_INTERVAL_MS = 5 * SECOND_MS;
const BACKGROUND_TICK_INTERVAL_MS = MINUTE_MS;

function selectTickIntervalMs(state) {
  if (!selectLoadedAccountId(state)) {
    return null;
  }
  return selectIsForeground(state)
    ? FOREGROUND_TICK_INTERVAL_MS
    : BACKGROUND_TICK_INTERVAL_MS;
}

/**
 * Returns the earliest time at which Pro or a listed record expires, or `Infinity`.
 * `nowMs` is included so that each tick sets the timer again, in case the clock has jumped.
 */
function selectNextExpiry(state) {
  const expiryTimes = [
    selectHasProAccess(state) ? selectEntitlement(state).proExpiresAt : null,
    selectEncounters(state).at(-1)?.expiresAt,
    selectRecentBuzzes(state).at(-1)?.expiresAt,
  ];
  return {
    expiresAt: selectLoadedAccountId(state)
      ? Math.min(...expiryTimes.map(time => time ?? Infinity))
      : Infinity,
    nowMs: selectNowMs(state),
  };
}

/**
 * Runs the hourly purge and the tick, which applies what depends on time and retries failed writes.
 * Returns the function that stops them.
 */
export function startTimers({clock, store, runTask}) {
  function handleTick() {
    runTask(synchronizeProAccess());
    runTask(tickClock());
    runTask(detectPausedRadar());
    runTask(storeBackgroundRadarState());
  }

  const stopFunctions = [
    observeStore(store, selectTickIntervalMs, intervalMs => {
      if (intervalMs === null) {
        return undefined;
      }
      handleTick();
      return startInterval(clock, handleTick, intervalMs);
    }),
    observeStore(store, selectLoadedAccountId, accountId =>
      accountId
        ? startInterval(
            clock,
            () => runTask(purgeExpiredRecords()),
            PURGE_INTERVAL_MS,
          )
        : undefined,
    ),
    observeStore(store, selectNextExpiry, ({expiresAt}) =>
      expiresAt === Infinity
        ? undefined
        : startTimeout(
            clock,
            handleTick,
            Math.max(0, expiresAt - clock.getTimeMs()),
          ),
    ),
  ];
  return () => stopFunctions.forEach(stopFunction => stopFunction());
}
