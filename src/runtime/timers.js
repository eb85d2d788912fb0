import {MINUTE_MS, PURGE_INTERVAL_MS, SECOND_MS} from '../domain/limits';
import {selectProExpiresAt} from '../redux/account/accountSlice';
import {selectLoadedAccountId} from '../redux/app/selectLoadedAccountId';
import {selectIsForeground} from '../redux/device/deviceSlice';
import {selectHasProAccess} from '../redux/pro/proSlice';
import {synchronizeProAccess} from '../redux/pro/proThunks';
import {selectWallOffsetMs} from '../redux/time/timeSlice';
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

/** `wallOffsetMs` is included so that the timer is set again when the clock jumps. */
function selectProDeadline(state) {
  return {
    expiresAt: selectHasProAccess(state) ? selectProExpiresAt(state) : null,
    wallOffsetMs: selectWallOffsetMs(state),
  };
}

/** Runs the clock tick, the hourly purge and the Pro expiry. Returns the function that stops them. */
export function startTimers({clock, store, runTask}) {
  function handleTick() {
    runTask(tickClock());
    runTask(synchronizeProAccess());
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
    observeStore(store, selectProDeadline, ({expiresAt}) =>
      expiresAt === null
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
