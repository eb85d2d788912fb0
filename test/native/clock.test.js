import {createClock} from '../../src/native/createClock';
import {createVirtualClock} from '../simulation/virtualClock';

const MAX_SYSTEM_DELAY_MS = 2 ** 31 - 1;

/** With `areTimersSuspended`, system timers never fire, as on Android in the background. */
function setUpClock({areTimersSuspended = false} = {}) {
  const time = createVirtualClock();
  let emitTick;
  const system = {
    Date: {now: time.getTimeMs},
    performance: {now: time.getMonotonicTimeMs},
    setTimeout: jest.fn((callback, delayMs) =>
      areTimersSuspended ? null : time.setTimeout(callback, delayMs),
    ),
    clearTimeout: time.clearTimeout,
  };
  const clock = createClock({
    system,
    subscribeToTick: listener => (emitTick = listener),
  });
  return {clock, time, system, emitTick, callback: jest.fn()};
}

test.each([
  [999, 0],
  [1000, 1],
])('after %i ms a 1000 ms timer has run %i times', async (elapsedMs, count) => {
  const {clock, time, callback} = setUpClock();
  clock.setTimeout(callback, 1000);

  await time.advance(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(count);
});

test('a tick runs due timers in due order while system timers are suspended', async () => {
  const {clock, time, emitTick, callback} = setUpClock({
    areTimersSuspended: true,
  });
  for (const delayMs of [900, 1500, 100]) {
    clock.setTimeout(() => callback(delayMs), delayMs);
  }

  await time.advance(1000);
  emitTick();

  expect(callback.mock.calls).toEqual([[100], [900]]);
});

test('a timer that a tick ran does not run again', async () => {
  const {clock, time, emitTick, callback} = setUpClock();
  clock.setTimeout(callback, 0);

  emitTick();
  emitTick();
  await time.advance(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timer cleared by an earlier callback of the same tick does not run', () => {
  const {clock, emitTick, callback} = setUpClock();
  clock.setTimeout(() => clock.clearTimeout(timer), 0);
  const timer = clock.setTimeout(callback, 0);

  emitTick();

  expect(callback).not.toHaveBeenCalled();
});

test('clearing a timer releases its system timer', () => {
  const {clock, time, callback} = setUpClock();

  clock.clearTimeout(clock.setTimeout(callback, 1000));

  expect(time.getTimerCount()).toBe(0);
});

test.each([null, undefined])('clearTimeout ignores %s', handle => {
  expect(() => setUpClock().clock.clearTimeout(handle)).not.toThrow();
});

test('splits a delay above the 32-bit limit', async () => {
  const {clock, time, system, callback} = setUpClock();
  clock.setTimeout(callback, MAX_SYSTEM_DELAY_MS + 5000);

  await time.advance(MAX_SYSTEM_DELAY_MS + 5000);

  const delaysMs = system.setTimeout.mock.calls.map(([, delayMs]) => delayMs);
  expect(delaysMs).toEqual([MAX_SYSTEM_DELAY_MS, 5000]);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('runs a timer that became due while the phone slept', () => {
  const {clock, time, system, callback} = setUpClock();
  clock.setTimeout(callback, 60000);
  const [[fireSystemTimer]] = system.setTimeout.mock.calls;

  // During sleep only the wall time advances. iOS then fires its timers by the wall time.
  time.jumpWallTime(60000);
  fireSystemTimer();

  expect(callback).toHaveBeenCalledTimes(1);
});

test.each([
  ['counts sleep', [60000], 60000],
  ['counts each sleep', [60000, 5000], 65000],
  ['ignores rounding of the wall time', [1, -1, 1, -1], 0],
  ['ignores a wall clock that is set back', [-60000], 0],
  ['counts sleep after the wall clock is set back', [-60000, 5000], 5000],
])('the monotonic time %s', (_, wallJumpsMs, expectedElapsedMs) => {
  const {clock, time} = setUpClock();
  const startTimeMs = clock.getMonotonicTimeMs();

  const timesMs = wallJumpsMs.map(jumpMs => {
    time.jumpWallTime(jumpMs);
    return clock.getMonotonicTimeMs();
  });

  expect(timesMs.at(-1) - startTimeMs).toBe(expectedElapsedMs);
});
