import {
  selectAccount,
  selectHasConfirmedBroadcast,
  selectIsAgeVerified,
} from '../account/accountSlice';
import {saveAccountChanges} from '../account/accountThunks';
import {PRO_REQUIRED, checkProAccess} from '../pro/checkProAccess';
import {radarEnabled, radarPaused} from './radarSlice';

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
    const isMarkedActive = () =>
      selectAccount(getState())?.isBackgroundRadarActive;
    if (
      isMarkedActive() &&
      !(await radio.backgroundService.isRunning()) &&
      isMarkedActive()
    ) {
      dispatch(radarPaused());
      await dispatch(saveAccountChanges({isBackgroundRadarActive: false}));
    }
  };
}
