import {createPhoneClock} from './phoneClock';
import {createSeededRandom} from './seededRandom';
import {createVirtualClock} from './virtualClock';

describe('virtual clock', () => {
  test('runs the remaining timers by due time, then by creation order', async () => {
    const clock = createVirtualClock();
    const random = createSeededRandom(1);
    const firedEntries = [];
    const entries = Array.from({length: 200}, (_, id) => ({
      id,
      delayMs: Math.floor(random.getFloat() * 20),
    }));
    const timers = entries.map(entry =>
      clock.setTimeout(() => firedEntries.push(entry), entry.delayMs),
    );
    timers.filter((_, id) => id % 3 === 0).forEach(clock.clearTimeout);

    await clock.advance(20);

    const remainingEntries = entries.filter(({id}) => id % 3 !== 0);
    expect(firedEntries).toEqual(
      remainingEntries.sort((entry, other) => entry.delayMs - other.delayMs),
    );
  });

  test('runs a timer that a promise continuation sets during the same advance', async () => {
    const clock = createVirtualClock();
    const sleep = delayMs =>
      new Promise(resolve => clock.setTimeout(resolve, delayMs));
    const endTime = sleep(10)
      .then(() => sleep(10))
      .then(clock.getMonotonicTimeMs);

    await clock.advance(100);

    expect(await endTime).toBe(20);
  });

  test('does not fire a timer when wall time jumps', async () => {
    const clock = createVirtualClock({startTimeMs: 0});
    clock.setTimeout(() => {}, 1000);

    clock.jumpWallTime(5000);
    await clock.advance(1);

    expect([clock.getTimeMs(), clock.getTimerCount()]).toEqual([5001, 1]);
  });
});

describe('phone clock', () => {
  test('leaves the wall time of the base clock unchanged', () => {
    const baseClock = createVirtualClock({startTimeMs: 0});
    const clock = createPhoneClock(baseClock);

    clock.jumpWallTime(5000);

    expect([clock.getTimeMs(), baseClock.getTimeMs()]).toEqual([5000, 0]);
  });

  test('cancels its timers and ignores new ones after dispose', () => {
    const baseClock = createVirtualClock();
    const clock = createPhoneClock(baseClock);
    clock.setTimeout(() => {}, 10);

    clock.dispose();
    clock.setTimeout(() => {}, 10);

    expect(baseClock.getTimerCount()).toBe(0);
  });
});

test('a seeded random depends only on its seed', () => {
  const getBytes = seed => createSeededRandom(seed).getBytes(16);

  expect(getBytes(1)).toEqual(getBytes(1));
  expect(getBytes(1)).not.toEqual(getBytes(2));
});
