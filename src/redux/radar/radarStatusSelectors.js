import {BluetoothState, RadioErrorCode, ScanMode} from '../../domain/radio';
import {
  selectAccount,
  selectIsAgeVerified,
  selectIsBackgroundRadarEnabled,
} from '../account/accountSlice';
import {selectAppStatus} from '../app/appSlice';
import {
  selectBluetoothState,
  selectHasRequiredPermissions,
  selectIsForeground,
} from '../device/deviceSlice';
import {selectHasProAccess} from '../pro/proSlice';
import {selectActiveProfile, selectOwnCard} from '../profiles/profilesSlice';
import {
  selectIsBackgroundServiceRunning,
  selectIsRadarEnabled,
  selectRadar,
} from './radarSlice';

const BLUETOOTH_PROBLEMS = {
  [BluetoothState.POWERED_OFF]: 'bluetooth_off',
  [BluetoothState.UNAUTHORIZED]: 'permission_denied',
  [BluetoothState.UNSUPPORTED]: 'bluetooth_unsupported',
};

const SCAN_PROBLEMS = {
  [RadioErrorCode.BLUETOOTH_OFF]: 'bluetooth_off',
  [RadioErrorCode.PERMISSION_DENIED]: 'permission_denied',
  [RadioErrorCode.LOCATION_SERVICES_OFF]: 'location_services_off',
};

/** Returns the cause that keeps the engine from running at all, or null. */
function selectBlockingProblem(state) {
  if (!selectIsAgeVerified(state)) {
    return 'age_withdrawn';
  }
  if (!selectHasRequiredPermissions(state)) {
    return 'permission_denied';
  }
  return BLUETOOTH_PROBLEMS[selectBluetoothState(state)] ?? null;
}

/**
 * Returns the most pressing of 'age_withdrawn', 'permission_denied', 'bluetooth_unsupported',
 * 'bluetooth_off', 'paused', 'location_services_off', 'scan_failed' and 'cannot_advertise', or null.
 */
export function selectRadarProblem(state) {
  const {isEnabled, isPaused, scanError, advertisingError} = selectRadar(state);
  const blockingProblem = selectBlockingProblem(state);
  if (blockingProblem) {
    return blockingProblem;
  }
  if (!isEnabled) {
    return isPaused ? 'paused' : null;
  }
  if (scanError) {
    return SCAN_PROBLEMS[scanError] ?? 'scan_failed';
  }
  return advertisingError ? 'cannot_advertise' : null;
}

/** Returns whether the card is on the air, or would be if the phone could advertise. */
export function selectIsRadarRunning(state) {
  return (
    selectAppStatus(state) === 'ready' &&
    selectIsRadarEnabled(state) &&
    selectActiveProfile(state) !== null &&
    selectBlockingProblem(state) === null &&
    selectBluetoothState(state) === BluetoothState.POWERED_ON &&
    (selectIsForeground(state) ||
      (selectNeedsBackgroundService(state) &&
        selectIsBackgroundServiceRunning(state)))
  );
}

/** The service stays up while Bluetooth is off, so the radar resumes without the screen. */
export function selectNeedsBackgroundService(state) {
  return (
    selectAppStatus(state) === 'ready' &&
    selectIsRadarEnabled(state) &&
    selectIsAgeVerified(state) &&
    selectHasRequiredPermissions(state) &&
    selectHasProAccess(state) &&
    selectIsBackgroundRadarEnabled(state)
  );
}

/** Returns the argument for `engine.configure`. */
export function selectEngineConfiguration(state) {
  if (!selectIsRadarRunning(state)) {
    return null;
  }
  const {secretKey, sequenceNumber} = selectActiveProfile(state);
  return {
    secretKey,
    sequenceNumber,
    card: selectOwnCard(state),
    installSecret: selectAccount(state).installSecret,
    scanMode: selectIsForeground(state)
      ? ScanMode.FOREGROUND
      : ScanMode.BACKGROUND,
  };
}
