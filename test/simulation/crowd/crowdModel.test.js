import {CROWD_MODEL} from '../models';
import {CONNECT_TIMEOUT_MS, createTestRoom, trackPromise} from '../testRoom';
import {getTransferCost} from './dataChannels';

/** Resolves the delay of each of `attemptCount` successive connects, or null where it failed. */
async function measureConnectDelays(attemptCount, seed) {
  const {clock, central, handle} = await createTestRoom({
    model: CROWD_MODEL,
    seed,
  });
  const delaysMs = [];
  while (delaysMs.length < attemptCount) {
    const startTimeMs = clock.getMonotonicTimeMs();
    const outcome = trackPromise(
      central.connect(handle, CONNECT_TIMEOUT_MS).promise.then(connection => {
        connection.close();
        return clock.getMonotonicTimeMs() - startTimeMs;
      }),
    );
    await clock.advance(CONNECT_TIMEOUT_MS);
    delaysMs.push(outcome.status === 'resolved' ? outcome.value : null);
  }
  return delaysMs;
}

async function countSightings(bystanderCount) {
  const {clock, medium, sightings} = await createTestRoom({model: CROWD_MODEL});
  for (let index = 0; index < bystanderCount; index += 1) {
    medium.addRadio({position: {x: 0, y: 1}});
  }
  await clock.advance(60000);
  return sightings.length;
}

test('equal seeds give equal results', async () => {
  expect(await measureConnectDelays(10, 7)).toEqual(
    await measureConnectDelays(10, 7),
  );
});

test('about one connect in ten fails in an empty room', async () => {
  const delaysMs = await measureConnectDelays(500, 1);

  expect(delaysMs.filter(delayMs => delayMs === null).length / 500).toBeCloseTo(
    0.11,
    1,
  );
});

test('connect latency follows the histogram', async () => {
  const delaysMs = (await measureConnectDelays(500, 1)).filter(Boolean);

  expect(
    delaysMs.filter(delayMs => delayMs < 2000).length / delaysMs.length,
  ).toBeCloseTo(0.89, 1);
});

test('a peripheral accepts at most 7 links', async () => {
  const {clock, medium, peripheral, handle} = await createTestRoom({
    model: CROWD_MODEL,
  });

  for (let index = 0; index < 15; index += 1) {
    trackPromise(medium.addRadio().connect(handle, CONNECT_TIMEOUT_MS).promise);
    await clock.advance(2000);
  }

  expect(peripheral.controls.getConnectionCount()).toBe(7);
});

test('collisions reduce the sighting rate in a full room', async () => {
  expect(await countSightings(200)).toBeLessThan(
    0.7 * (await countSightings(0)),
  );
});

test.each([
  {mtu: 517, chunkCount: 10, isStreaming: true, durationMs: 310},
  {mtu: 517, chunkCount: 10, isStreaming: false, durationMs: 700},
  {mtu: 23, chunkCount: 256, isStreaming: true, durationMs: 1930},
])(
  '5,120 bytes take $durationMs ms at MTU $mtu when isStreaming is $isStreaming',
  ({durationMs, ...transfer}) => {
    const cost = getTransferCost({
      ...transfer,
      byteCount: 5120,
      intervalMs: 30,
    });

    expect(cost.durationMs).toBe(durationMs);
  },
);
