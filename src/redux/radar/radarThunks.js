import {
  selectAccount,
  selectHasConfirmedBroadcast,
  selectIsAgeVerified,
} from '../account/accountSlice';
import {saveAccountChanges} from '../account/accountThunks';
import {selectIsForeground} from '../device/deviceSlice';
import {ignoreServiceError} from '../ignoreServiceError';
import {PRO_REQUIRED, checkProAccess} from '../pro/checkProAccess';
import {
  radarEnabled,
  radarPaused,
  selectIsBackgroundServiceRunning,
  selectRadar,
} from './radarSlice';

/**
 * Turns the radar on. Returns `{}`, or `{error}` with 'age_unverified' or 'confirmation_required'
 * (the user has not yet seen the card preview). The action `radarDisabled` turns it off.
 */
export function enableRadar() {
  return (dispatch, getState) => {
    if (!selectIsAgeVerified(getState())) {
      return {error: 'age_unverified'};
    }
    if (!selectHasConfirmedBroadcast(getState())) {
      return {error: 'confirmation_required'};
    }
    dispatch(radarEnabled());
    return {};
  };
}

/** Records that the user has seen their card, and turns the radar on. */
export function confirmFirstBroadcast() {
  return async dispatch => {
    await dispatch(saveAccountChanges({hasConfirmedBroadcast: true}));
    return dispatch(enableRadar());
  };
}

/** Resolves `{}`, or `{error: 'pro_required'}` when turning it on without Pro. */
export function setBackgroundRadarEnabled(isBackgroundRadarEnabled) {
  return async dispatch => {
    if (isBackgroundRadarEnabled && !dispatch(checkProAccess())) {
      return PRO_REQUIRED;
    }
    await dispatch(saveAccountChanges({isBackgroundRadarEnabled}));
    return {};
  };
}

/** `autoOffHours` is the longest stay in the background: one of `BACKGROUND_AUTO_OFF_HOURS` or null. */
export function setAutoOffHours(autoOffHours) {
  return saveAccountChanges({autoOffHours});
}

/** Reports "Radar paused" if the background service ended without the app stopping it. */
export function detectPausedRadar() {
  return async (dispatch, getState, {radio}) => {
    if (!selectIsBackgroundServiceRunning(getState())) {
      return;
    }
    const isRunning = await radio.backgroundService
      .isRunning()
      .catch(ignoreServiceError);
    if (isRunning === false && selectIsBackgroundServiceRunning(getState())) {
      dispatch(radarPaused());
    }
  };
}

/**
 * Stores whether the next start must report "Radar paused" if the process ends now: the service is
 * running, or the user has not yet seen that it stopped.
 */
export function storeBackgroundRadarState() {
  return async (dispatch, getState) => {
    const state = getState();
    const isBackgroundRadarActive =
      selectIsBackgroundServiceRunning(state) ||
      (selectRadar(state).isPaused && !selectIsForeground(state));
    if (
      isBackgroundRadarActive !== selectAccount(state)?.isBackgroundRadarActive
    ) {
      await dispatch(saveAccountChanges({isBackgroundRadarActive}));
    }
  };
}
