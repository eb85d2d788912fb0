import {createPeerTable} from '../../src/discovery/peerTable';
import {createSightingTable} from '../../src/discovery/sightingTable';
import {createSummaryVerifier} from '../../src/discovery/summaryVerifier';
import {createTaskQueue} from '../../src/discovery/taskQueue';
import {
  MAX_PEER_COUNT,
  MAX_PENDING_VERIFICATION_COUNT,
  MAX_UNRESOLVED_SIGHTING_COUNT,
} from '../../src/discovery/tuning';
import {buildSummary} from '../protocol/fixtures';
import {createVirtualClock} from '../simulation/virtualClock';

function buildBeacon(index, handle = `handle-${index}`) {
  return {handle, ephemeralId: index.toString(16).padStart(8, '0'), rssi: -60};
}

test('a flood of IDs cannot grow the sighting table or evict a steady beacon', () => {
  const sightings = createSightingTable(createVirtualClock());
  const steadySighting = sightings.recordSighting(buildBeacon(0));

  for (let index = 1; index < 5000; index += 1) {
    sightings.recordSighting(buildBeacon(index % 100 === 0 ? 0 : index));
  }

  expect(sightings.listUnresolvedSightings()).toHaveLength(
    MAX_UNRESOLVED_SIGHTING_COUNT,
  );
  expect(sightings.findSighting('00000000')).toBe(steadySighting);
});

test('one handle holds one unresolved ID', () => {
  const sightings = createSightingTable(createVirtualClock());

  for (let index = 0; index < 100; index += 1) {
    sightings.recordSighting(buildBeacon(index, 'handle'));
  }

  expect(sightings.listUnresolvedSightings()).toHaveLength(1);
});

test('a full peer table evicts the peer that was seen longest ago', async () => {
  const clock = createVirtualClock();
  const sightings = createSightingTable(clock);
  const peers = createPeerTable({
    clock,
    sightings,
    onUpdate() {},
    onRemove() {},
  });

  for (let index = 0; index <= MAX_PEER_COUNT; index += 1) {
    const {ephemeralId} = sightings.recordSighting(buildBeacon(index));
    peers.acceptSummary(
      {
        peerId: `peer-${index}`,
        ephemeralId,
        sequenceNumber: 1,
        thumbnailHash: null,
      },
      true,
    );
    await clock.advance(1);
  }

  expect(peers.listPeers()).toHaveLength(MAX_PEER_COUNT);
  expect(peers.findPeer('peer-0')).toBeUndefined();
});

test('a summary beyond the verification backlog is refused', async () => {
  const tasks = createTaskQueue(createVirtualClock());
  const verifySummary = createSummaryVerifier({
    tasks,
    verifySignature: () => true,
  });
  const envelope = buildSummary('mara');
  for (let index = 0; index < MAX_PENDING_VERIFICATION_COUNT; index += 1) {
    verifySummary(envelope, 0);
  }

  expect(await verifySummary(envelope, 0)).toBeNull();
});

test('the task queue runs one task per timer callback', async () => {
  const callbacks = [];
  const tasks = createTaskQueue({
    setTimeout: callback => callbacks.push(callback),
  });
  const runs = [jest.fn(), jest.fn()];
  runs.forEach(run => tasks.runTask(0, run));

  await callbacks[0]();

  expect(runs.map(run => run.mock.calls.length)).toEqual([1, 0]);
});
