import {i18n} from '../assets/i18n';
import {HOUR_MS} from '../domain/limits';
import {selectAutoOffHours} from '../redux/account/accountSlice';
import {selectLoadedAccountId} from '../redux/app/selectLoadedAccountId';
import {selectIsForeground} from '../redux/device/deviceSlice';
import {ignoreServiceError} from '../redux/ignoreServiceError';
import {selectHasProAccess} from '../redux/pro/proSlice';
import {
  backgroundServiceChanged,
  radarDisabled,
  radarPaused,
} from '../redux/radar/radarSlice';
import {selectNeedsBackgroundService} from '../redux/radar/radarStatusSelectors';
import {
  detectPausedRadar,
  storeBackgroundRadarState,
} from '../redux/radar/radarThunks';
import {observeStore} from './observeStore';
import {startTimeout} from './timerControls';

/** The notification can show on the lock screen, so it names no profile and no peer. */
function getStatusText() {
  return {
    title: i18n.t('notifications.radar.title'),
    body: i18n.t('notifications.radar.body'),
    channelName: i18n.t('notifications.radar.channel'),
  };
}

function selectServiceInputs(state) {
  return {
    isNeeded: selectNeedsBackgroundService(state),
    isForeground: selectIsForeground(state),
  };
}

function selectActiveAutoOffHours(state) {
  const runsInBackground =
    selectNeedsBackgroundService(state) && !selectIsForeground(state);
  return runsInBackground ? selectAutoOffHours(state) : null;
}

/**
 * Keeps the background service and its notification in step with the store, and applies the
 * auto-off. Returns the function that stops observing.
 */
export function startBackgroundRadar({
  clock,
  notifications,
  radio,
  store,
  runTask,
}) {
  const {backgroundService} = radio;
  // Tracked here because Delete all data resets the store while the service is still running.
  let isStarted = false;
  let queue = Promise.resolve();

  function showStopReason(reason, values) {
    notifications
      .showRadarStopped({
        title: i18n.t('notifications.stopped.title'),
        body: i18n.t(`notifications.stopped.${reason}`, values),
        channelName: i18n.t('notifications.radar.channel'),
      })
      .catch(ignoreServiceError);
  }

  async function startService() {
    try {
      await backgroundService.start(getStatusText());
    } catch {
      return;
    }
    isStarted = true;
    store.dispatch(backgroundServiceChanged(true));
    await runTask(storeBackgroundRadarState());
    await notifications
      .showRadarStatus({
        ...getStatusText(),
        stopLabel: i18n.t('notifications.radar.stop'),
      })
      .catch(ignoreServiceError);
  }

  async function stopService() {
    const state = store.getState();
    if (
      selectLoadedAccountId(state) &&
      !selectHasProAccess(state) &&
      !selectIsForeground(state)
    ) {
      showStopReason('proExpired');
    }
    isStarted = false;
    store.dispatch(backgroundServiceChanged(false));
    // Stored before the service stops, so a deliberate stop is never reported as a pause.
    await runTask(storeBackgroundRadarState());
    await backgroundService.stop().catch(ignoreServiceError);
    await notifications.cancelRadarStatus().catch(ignoreServiceError);
  }

  async function synchronizeService() {
    const {isNeeded, isForeground} = selectServiceInputs(store.getState());
    if (!isNeeded && isStarted) {
      await stopService();
    } else if (isNeeded && !isStarted && isForeground) {
      // Android lets only a visible app start a foreground service.
      await startService();
    } else if (isNeeded && !isStarted) {
      // The service failed to start, so the radar ends here; the next opening says so.
      store.dispatch(radarPaused());
      await runTask(storeBackgroundRadarState());
    }
  }

  const stopFunctions = [
    // Without the service no timer runs, so the card would stay on the air under one ID.
    backgroundService.subscribeToStop(() => runTask(detectPausedRadar())),
    observeStore(store, selectServiceInputs, () => {
      queue = queue.then(synchronizeService);
    }),
    observeStore(store, selectActiveAutoOffHours, hours => {
      if (hours === null) {
        return undefined;
      }
      const turnRadarOff = () => {
        showStopReason('autoOff', {count: hours});
        store.dispatch(radarDisabled());
      };
      return startTimeout(clock, turnRadarOff, hours * HOUR_MS);
    }),
  ];
  return () => stopFunctions.forEach(stopFunction => stopFunction());
}
