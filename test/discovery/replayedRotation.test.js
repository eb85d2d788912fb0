import {MAX_FAILURE_COUNT} from '../../src/discovery/tuning';
import {MINUTE_MS} from '../../src/domain/limits';
import {buildSummary} from '../protocol/fixtures';
import {createRoom, DISCOVERY_MS} from './support/room';
import {createScriptedPeer, createServingScript} from './support/scriptedPeer';

// A rotation keeps the sequence number, so the two summaries do not show which is newer.
const earlierSummary = buildSummary('mara');
const currentSummary = buildSummary('mara', {rotation: 1});

function addAdvertiser(room, summary) {
  createScriptedPeer(room).advertise(
    summary.ephemeralId,
    createServingScript(summary),
  );
}

/** Lists `mara`, then replays her earlier beacon and summary for a minute. */
async function replayEarlierRotation() {
  // As on a phone, a link takes longer to set up than the interval between two beacons.
  const room = createRoom({sightingIntervalMs: 250, connectDelayMs: 500});
  addAdvertiser(room, currentSummary);
  const alex = room.addPhone('alex');
  await room.advance(DISCOVERY_MS);
  addAdvertiser(room, earlierSummary);
  await room.advance(MINUTE_MS);
  return alex;
}

test('a replayed earlier ID does not replace an ID that is still heard', async () => {
  const alex = await replayEarlierRotation();

  const reportedIds = alex.changes
    .flatMap(change => change.updatedPeers)
    .map(peer => peer.card.ephemeralId);
  expect(new Set(reportedIds)).toEqual(new Set([currentSummary.ephemeralId]));
});

test('a replayed earlier ID causes no connection loop', async () => {
  const alex = await replayEarlierRotation();

  // Each failure before the cooldown may add one connection to a relay.
  expect(alex.connectTimesMs.length).toBeLessThanOrEqual(2 * MAX_FAILURE_COUNT);
});
