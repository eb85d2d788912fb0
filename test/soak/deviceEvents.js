import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/limits';
import {BluetoothState} from '../../src/domain/radio';
import {OUT_OF_RANGE_POSITION} from '../support/peers';
import {isSettled, recordDisturbance} from './model';

export const MAX_FAULT_DURATION_MS = 3 * MINUTE_MS;

const DAY_MS = 24 * HOUR_MS;
const CLOCK_JUMPS_MS = [
  MINUTE_MS,
  HOUR_MS,
  5 * HOUR_MS,
  12 * HOUR_MS,
  DAY_MS - 2 * MINUTE_MS,
  365 * DAY_MS,
];
const SUBSCRIPTION_DURATIONS_MS = [2 * MINUTE_MS, HOUR_MS, 400 * DAY_MS];
// The stored checkpoint is up to one checkpoint interval and one background tick old.
const MAX_CHECKPOINT_AGE_MS = 2 * MINUTE_MS;

function chooseFaultDurationMs(chooser) {
  return chooser.chooseInteger(1, MAX_FAULT_DURATION_MS);
}

/** Calls `setFailing(true)` now, and `setFailing(false)` after a random time. */
function injectFault({simulation, chooser}, setFailing) {
  setFailing(true);
  simulation.clock.setTimeout(
    () => setFailing(false),
    chooseFaultDurationMs(chooser),
  );
}

/** Starts a fault that `instrumentServices` applies. */
function injectServiceFault(user, kind, chooser) {
  const durationMs = chooseFaultDurationMs(chooser);
  user.faultEndTimesMs[kind] =
    user.phone.clock.getMonotonicTimeMs() + durationMs;
  recordDisturbance(user, durationMs);
}

function fillDisk(user, {chooser}) {
  injectServiceFault(user, 'disk', chooser);
}

function failSomeWrites(user, {chooser}) {
  injectServiceFault(user, 'writes', chooser);
}

function failServices(user, {chooser}) {
  injectServiceFault(user, 'services', chooser);
}

function turnBluetoothOff({phone}, room) {
  injectFault(room, isFailing =>
    phone.services.radio.controls.setBluetoothState(
      isFailing ? BluetoothState.POWERED_OFF : BluetoothState.POWERED_ON,
    ),
  );
}

function turnLocationOff({phone}, room) {
  injectFault(room, isFailing =>
    phone.services.radio.controls.setLocationServicesEnabled(!isFailing),
  );
}

function revokePermission({phone}, room) {
  const {appLifecycle, permissions} = phone.services;
  const id = room.chooser.chooseItem([
    'bluetooth',
    'location',
    'notifications',
  ]);
  injectFault(room, isFailing => {
    appLifecycle.controls.setForeground(false);
    permissions.controls.setStatus(id, isFailing ? 'denied' : 'granted');
    appLifecycle.controls.setForeground(true);
  });
}

function leaveRange({phone}, room) {
  injectFault(room, isFailing =>
    phone.services.radio.controls.setPosition(
      isFailing ? OUT_OF_RANGE_POSITION : {x: 0, y: 0},
    ),
  );
}

function delayLocation({phone}, {chooser}) {
  phone.services.geolocation.controls.setDelay(
    chooser.chooseInteger(0, 12) * SECOND_MS,
  );
}

/** Links are short-lived, so they are dropped repeatedly while any is likely to be open. */
function dropLinks({phone}, {simulation, chooser}) {
  for (let index = 0; index < 10; index += 1) {
    simulation.clock.setTimeout(
      phone.services.radio.controls.dropConnections,
      chooser.chooseInteger(0, 2 * SECOND_MS),
    );
  }
}

function lockScreen({phone}) {
  phone.services.appLifecycle.controls.setForeground(false);
}

function pressStop({model, phone}) {
  model.isRadarOn = false;
  phone.services.notifications.controls.emit({type: 'stop_pressed'});
}

function killBackgroundService({phone}) {
  phone.services.radio.controls.stopBackgroundService();
}

function killProcess(user) {
  user.restart();
}

function scheduleKill(user, {chooser}) {
  user.statementsUntilKill = chooser.chooseInteger(1, 20);
}

function failKeyRead(user, room) {
  user.model.mayBeUnreadable = true;
  user.restart(() =>
    injectFault(room, user.phone.services.keyStore.controls.setReadFailing),
  );
}

/** Two jumps that the app cannot tell apart hide time from it, so the model forgets ages too. */
function jumpClock(user, deltaMs) {
  if (user.hasUnstoredClockJump) {
    user.model.captureTimes.clear();
  }
  user.hasUnstoredClockJump = true;
  user.phone.clock.jumpWallTime(deltaMs);
  recordDisturbance(user);
}

/** To the app, sleep and a clock that is set forward are the same. */
function setClockForward(user, {chooser}) {
  const deltaMs = chooser.chooseItem(CLOCK_JUMPS_MS);
  jumpClock(user, deltaMs);
  user.sleepDurationMs += deltaMs;
  user.lastSleepEndMs = user.phone.clock.getMonotonicTimeMs();
}

function setClockBack(user, {chooser}) {
  jumpClock(user, -chooser.chooseItem(CLOCK_JUMPS_MS));
}

function setClockBackWhileClosed(user, room) {
  if (isSettled(user)) {
    user.restart();
    setClockBack(user, room);
    user.sleepDurationMs -= MAX_CHECKPOINT_AGE_MS;
  }
}

function grantPro({phone}, {chooser}) {
  phone.services.billing.controls.grant(
    chooser.chooseItem(SUBSCRIPTION_DURATIONS_MS),
  );
}

function expirePro({phone}) {
  phone.services.billing.controls.expire();
}

/** `[weight, event]` pairs for what happens to a phone in any state. */
export const DEVICE_EVENTS = [
  [3, fillDisk],
  [4, failSomeWrites],
  [2, failServices],
  [3, turnBluetoothOff],
  [1, turnLocationOff],
  [2, revokePermission],
  [2, leaveRange],
  [2, delayLocation],
  [8, dropLinks],
  [20, lockScreen],
  [1, pressStop],
  [2, killBackgroundService],
  [2, killProcess],
  [4, scheduleKill],
  [1, failKeyRead],
  [8, setClockForward],
  [5, setClockBack],
  [2, setClockBackWhileClosed],
  [8, grantPro],
  [5, expirePro],
];
