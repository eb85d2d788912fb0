import fc from 'fast-check';
import {exceedsReceiveLimit, getSendLimit} from '../../src/domain/buzzLimit';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/limits';

const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 100};

function buildSentBuzz(peerId, at, usesQuota = true) {
  return {direction: 'out', peerId, at, usesQuota};
}

function buildSentBuzzes(count) {
  return Array.from({length: count}, (_, index) =>
    buildSentBuzz(`peer_${index}`, index * SECOND_MS),
  );
}

const attemptsArbitrary = fc.array(
  fc.record({
    peerIndex: fc.nat(30),
    delayMs: fc.nat(3 * MINUTE_MS),
    latencyMs: fc.nat(10 * SECOND_MS),
  }),
  {minLength: 30, maxLength: 120},
);

/** Returns the buzzes that the sender's limit lets through. */
function sendAttempts(attempts, peerCount) {
  const buzzes = [];
  let nowMs = 0;
  for (const {peerIndex, delayMs, latencyMs} of attempts) {
    nowMs += delayMs;
    const peerId = `peer_${peerIndex % peerCount}`;
    if (!getSendLimit(buzzes, peerId, nowMs)) {
      buzzes.push({...buildSentBuzz(peerId, nowMs), latencyMs});
    }
  }
  return buzzes;
}

test.each([
  [30, {error: 'peer_limit', waitMinutes: 2}],
  [61, {error: 'peer_limit', waitMinutes: 1}],
  [119, {error: 'peer_limit', waitMinutes: 1}],
  [120, null],
])(
  'a second buzz to the same peer after %i s gives %j',
  (seconds, expected) => {
    expect(
      getSendLimit([buildSentBuzz('a', 0)], 'a', seconds * SECOND_MS),
    ).toEqual(expected);
  },
);

test('the 20th buzz in an hour is allowed', () => {
  expect(getSendLimit(buildSentBuzzes(19), 'new', MINUTE_MS)).toBeNull();
});

test('the 21st buzz in an hour waits until the oldest is an hour old', () => {
  expect(getSendLimit(buildSentBuzzes(20), 'new', MINUTE_MS)).toEqual({
    error: 'hourly_limit',
    waitMinutes: 59,
  });
});

test('the hourly limit rolls', () => {
  expect(getSendLimit(buildSentBuzzes(20), 'new', HOUR_MS)).toBeNull();
});

test('a buzz that never connected uses no quota', () => {
  expect(
    getSendLimit([buildSentBuzz('a', 0, false)], 'a', SECOND_MS),
  ).toBeNull();
});

test('no sequence of attempts sends more than 20 buzzes in any hour', () => {
  fc.assert(
    fc.property(attemptsArbitrary, attempts => {
      const buzzes = sendAttempts(attempts, 31);
      expect(
        buzzes
          .slice(20)
          .filter((buzz, index) => buzz.at - buzzes[index].at < HOUR_MS),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no sequence of attempts buzzes one peer twice in 2 minutes', () => {
  fc.assert(
    fc.property(attemptsArbitrary, attempts => {
      const buzzes = sendAttempts(attempts, 1);
      expect(
        buzzes
          .slice(1)
          .filter((buzz, index) => buzz.at - buzzes[index].at < 2 * MINUTE_MS),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the recipient accepts every buzz that the sender allows, at any latency up to 10 s', () => {
  fc.assert(
    fc.property(attemptsArbitrary, attempts => {
      const sender = {peerId: 'a', senderTag: 'tag'};
      const received = [];
      for (const {at, latencyMs} of sendAttempts(attempts, 1)) {
        expect(exceedsReceiveLimit(received, sender, at + latencyMs)).toBe(
          false,
        );
        received.push({...sender, direction: 'in', at: at + latencyMs});
      }
    }),
    PROPERTY_OPTIONS,
  );
});
