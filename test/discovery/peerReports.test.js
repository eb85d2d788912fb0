import {getSignalBand, smoothRssi} from '../../src/discovery/signal';
import {createRoom, DISCOVERY_MS, startPair} from './support/room';

describe('signal', () => {
  test.each([
    [-68, null, 'near'],
    [-69, null, 'medium'],
    [-80, null, 'medium'],
    [-81, null, 'far'],
    [-71, 'near', 'near'],
    [-72, 'near', 'medium'],
    [-66, 'medium', 'medium'],
    [-65, 'medium', 'near'],
    [-83, 'medium', 'medium'],
    [-84, 'medium', 'far'],
    [-60, 'far', 'near'],
  ])('%i dBm after the band %s is %s', (rssi, previousBand, expectedBand) => {
    expect(getSignalBand(rssi, previousBand)).toBe(expectedBand);
  });

  test('one weak sample does not change the band', () => {
    expect(getSignalBand(smoothRssi(-62, -95), 'near')).toBe('near');
  });

  test.each([127, 0, null, undefined, NaN])(
    'the sample %s is ignored',
    sample => {
      expect(smoothRssi(-62, sample)).toBe(-62);
    },
  );
});

describe('reports', () => {
  test('the band follows a peer that walks away', async () => {
    const {room, alex, mara} = await startPair();

    mara.radio.controls.setPosition({x: 30, y: 0});
    await room.advance(20000);

    const bands = alex.changes.flatMap(change =>
      change.updatedPeers.map(peer => peer.band),
    );
    expect([...new Set(bands)]).toEqual(['near', 'medium', 'far']);
  });

  test('reports are at least 500 ms apart', async () => {
    const room = createRoom();
    const alex = room.addPhone('alex');

    for (const name of ['mara', 'noor', 'ines', 'theo']) {
      room.addPhone(name);
      await room.advance(200);
    }
    await room.advance(DISCOVERY_MS);

    const gapsMs = alex.changes
      .slice(1)
      .map((change, index) => change.timeMs - alex.changes[index].timeMs);
    expect(Math.min(...gapsMs)).toBe(500);
  });

  test('an unchanged peer is reported every 5 s with the same card object', async () => {
    const {room, alex} = await startPair({model: {sightingIntervalMs: 250}});
    const {card} = alex.findPeer('mara');
    alex.changes.length = 0;

    await room.advance(20000);

    const isSameCard = alex.changes.map(
      change => change.updatedPeers[0].card === card,
    );
    expect(isSameCard).toEqual([true, true, true, true]);
  });

  test('lastSeenAt follows the wall clock after a jump', async () => {
    const {room, alex} = await startPair();

    alex.clock.jumpWallTime(-3600000);
    await room.advance(6000);

    const ageMs = alex.clock.getTimeMs() - alex.findPeer('mara').lastSeenAt;
    expect(ageMs).toBeGreaterThanOrEqual(0);
    expect(ageMs).toBeLessThanOrEqual(6000);
  });
});
