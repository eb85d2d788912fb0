import fc from 'fast-check';
import {buildCard} from '../../src/domain/card';
import {ID_ROTATION_INTERVAL_MS} from '../../src/domain/limits';
import {
  buildTestCard,
  buildThumb,
  getKeyPair,
  getSecretKey,
} from '../protocol/fixtures';
import {
  createRoom,
  DISCOVERY_MS,
  OUT_OF_RANGE_POSITION,
  startPair,
} from './support/room';

describe('listing', () => {
  test.each([23, 185, 517])('a card arrives whole at MTU %i', async mtu => {
    const card = buildTestCard('mara', {thumb: buildThumb('mara', 5400)});

    const {alex, mara} = await startPair({
      alexOptions: {mtu},
      maraOptions: {mtu, card},
    });

    expect(alex.listPeers()).toMatchObject([
      {
        peerId: getKeyPair('mara').peerId,
        card: {...card, ephemeralId: mara.getEphemeralId()},
        sequenceNumber: 1,
        isConnectable: true,
      },
    ]);
  });

  test('one connection lists both phones', async () => {
    const {mara} = await startPair({
      maraOptions: {setUpRadio: controls => controls.setScanFailing(true)},
    });

    expect(mara.listUsernames()).toEqual(['alex']);
  });

  test('phones that know each other do not connect again', async () => {
    const {room, alex} = await startPair();
    const connectCount = alex.connectTimesMs.length;

    await room.advance(120000);

    expect(alex.connectTimesMs).toHaveLength(connectCount);
    expect(alex.radio.controls.getConnectionCount()).toBe(0);
  });

  test('two people with one username are two peers', async () => {
    const {room, alex} = await startPair();

    room.addPhone('namesake', {card: buildTestCard('mara')});
    await room.advance(DISCOVERY_MS);

    expect(alex.listUsernames()).toEqual(['mara', 'mara']);
  });

  test('phones list each other despite lost beacons, failed connects and dropped links', async () => {
    const room = createRoom({
      beaconLossProbability: 0.3,
      connectFailureProbability: 0.3,
      linkLossProbability: 0.2,
    });
    const phones = ['alex', 'mara', 'noor'].map(name => room.addPhone(name));

    await room.advance(30000);

    expect(phones.map(phone => phone.listPeers().length)).toEqual([2, 2, 2]);
    expect(
      phones.flatMap(phone => phone.radio.controls.getViolations()),
    ).toEqual([]);
  });

  test("no hidden value and no other profile's data occurs in any byte sent", async () => {
    const fieldsArbitrary = fc.uniqueArray(
      fc.record({
        type: fc.constantFrom('instagram', 'other'),
        value: fc.stringMatching(/^[a-z]{12}$/),
        visible: fc.boolean(),
      }),
      {selector: field => field.value, minLength: 1, maxLength: 10},
    );
    const property = fc.asyncProperty(fieldsArbitrary, async fields => {
      const room = createRoom();
      const alex = room.addPhone('alex', {card: buildTestCard('private_alex')});
      await room.advance(DISCOVERY_MS);
      const profile = {
        username: 'work_alex',
        interests: ['jazz'],
        photoThumb: null,
        fields,
      };

      room.addPhone('mara');
      alex.configure({
        secretKey: getSecretKey('work'),
        card: buildCard(profile),
      });
      await room.advance(DISCOVERY_MS);

      const sentBytes = Buffer.concat([
        room.getSentBytes('gatt', alex.radio),
        room.getSentBytes('beacon'),
      ]);
      expect(fields.filter(field => sentBytes.includes(field.value))).toEqual(
        fields.filter(field => field.visible),
      );
      expect(sentBytes.includes('private_alex')).toBe(false);
    });

    await fc.assert(property, {seed: 1, numRuns: 8});
  });
});

describe('removal', () => {
  async function startPairAndLeave() {
    const {room, alex, mara} = await startPair();
    // Beacons arrive 100 ms after each full second, so the last sighting is now.
    await room.advance(100);
    mara.radio.controls.setPosition(OUT_OF_RANGE_POSITION);
    return {room, alex, mara};
  }

  test('a peer stays listed 59 s after its last sighting', async () => {
    const {room, alex} = await startPairAndLeave();

    await room.advance(59000);

    expect(alex.listUsernames()).toEqual(['mara']);
  });

  test('a peer is gone 61 s after its last sighting', async () => {
    const {room, alex} = await startPairAndLeave();

    await room.advance(61000);

    expect(alex.listUsernames()).toEqual([]);
  });

  test('a peer that returns is listed again without a second signature check', async () => {
    const {room, alex, mara} = await startPairAndLeave();
    await room.advance(61000);

    mara.radio.controls.setPosition({x: 0, y: 0});
    await room.advance(DISCOVERY_MS);

    expect(alex.listUsernames()).toEqual(['mara']);
    expect(alex.verificationCount).toBe(1);
  });
});

describe('rotation', () => {
  test('the ID changes after 15 minutes and not before', async () => {
    const room = createRoom({sightingIntervalMs: 30000});
    const alex = room.addPhone('alex');

    await room.advance(ID_ROTATION_INTERVAL_MS - 1);
    const earlyIdCount = new Set(alex.advertisedIds).size;
    await room.advance(1);

    expect([earlyIdCount, new Set(alex.advertisedIds).size]).toEqual([1, 2]);
  });

  test('a person stays one peer across a rotation', async () => {
    const {room, alex, mara} = await startPair({
      model: {sightingIntervalMs: 10000},
    });

    await room.advance(ID_ROTATION_INTERVAL_MS + 90000);

    expect(alex.listPeers()).toMatchObject([
      {card: {ephemeralId: mara.advertisedIds[1]}},
    ]);
    expect(alex.changes.flatMap(change => change.removedPeerIds)).toEqual([]);
  });

  test('each radar start takes a new ID', async () => {
    const {room, alex} = await startPair();

    alex.engine.configure(null);
    alex.configure();
    await room.advance(DISCOVERY_MS);

    expect(new Set(alex.advertisedIds).size).toBe(2);
  });

  test('a hidden field disappears from the other phone', async () => {
    const {room, alex, mara} = await startPair();

    mara.configure({
      sequenceNumber: 2,
      card: buildTestCard('mara', {fields: []}),
    });
    await room.advance(DISCOVERY_MS);

    expect(alex.listPeers()).toMatchObject([{card: {fields: []}}]);
  });

  test.each([1, -1])(
    'rotation goes on after the clock jumps %i year',
    async yearCount => {
      const room = createRoom({sightingIntervalMs: 30000});
      const alex = room.addPhone('alex');
      await room.advance(DISCOVERY_MS);

      alex.clock.jumpWallTime(yearCount * 365 * 24 * 3600000);
      await room.advance(ID_ROTATION_INTERVAL_MS);

      expect(alex.advertisedIds).toHaveLength(2);
    },
  );
});

describe('backgrounded iPhones', () => {
  const hideBeacon = visibility => ({
    setUpRadio: controls => controls.setBeaconVisibility(visibility),
  });

  test('a peer with no beacon is listed as far and not connectable', async () => {
    const {alex} = await startPair({maraOptions: hideBeacon('none')});

    expect(alex.listPeers()).toMatchObject([
      {band: 'far', rssi: null, isConnectable: false},
    ]);
  });

  test('a peer with no beacon causes no connection loop', async () => {
    const {room, alex, mara} = await startPair({
      maraOptions: hideBeacon('none'),
    });

    await room.advance(180000);

    expect([alex.connectTimesMs.length, mara.connectTimesMs.length]).toEqual([
      0, 1,
    ]);
  });

  test('a beacon with no ID keeps its peer listed and connectable', async () => {
    const {room, alex} = await startPair({maraOptions: hideBeacon('no_id')});

    await room.advance(180000);

    expect(alex.listPeers()).toMatchObject([
      {band: 'near', isConnectable: true},
    ]);
    expect(alex.changes.flatMap(change => change.removedPeerIds)).toEqual([]);
  });

  test('a beacon with no ID is connected to at most once a minute', async () => {
    const {room, alex} = await startPair({maraOptions: hideBeacon('no_id')});

    await room.advance(170000);

    expect(alex.connectTimesMs).toHaveLength(3);
  });

  test('a listed peer whose beacon loses its ID needs no new connection', async () => {
    const {room, alex, mara} = await startPair();
    const connectCount = alex.connectTimesMs.length;

    mara.radio.controls.setBeaconVisibility('no_id');
    await room.advance(30000);

    expect(alex.connectTimesMs).toHaveLength(connectCount);
  });
});
