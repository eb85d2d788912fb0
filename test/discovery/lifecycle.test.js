import {RadioErrorCode, ScanMode} from '../../src/domain/radio';
import {buildTestCard, buildThumb} from '../protocol/fixtures';
import {createRoom, DISCOVERY_MS, startPair} from './support/room';

const NO_ERRORS = {scanError: null, advertisingError: null};

/** Returns a room at the moment when a long thumbnail transfer from `alex` is under way. */
async function startSlowTransfer() {
  const room = createRoom({chunkDelayMs: 20});
  const card = buildTestCard('alex', {thumb: buildThumb('alex', 5400)});
  const alex = room.addPhone('alex', {card, mtu: 23});
  const mara = room.addPhone('mara');
  await room.advance(DISCOVERY_MS);
  return {room, alex, mara};
}

describe('configuration', () => {
  test('an equal configuration has no effect', async () => {
    const {room, alex} = await startPair();

    alex.configure({card: buildTestCard('alex')});
    await room.advance(DISCOVERY_MS);

    expect(alex.advertisedIds).toHaveLength(1);
  });

  test('a new scan mode keeps the ID', async () => {
    const {room, alex} = await startPair();

    alex.configure({scanMode: ScanMode.BACKGROUND});
    await room.advance(DISCOVERY_MS);

    expect(alex.radio.controls.getScanMode()).toBe(ScanMode.BACKGROUND);
    expect(alex.advertisedIds).toHaveLength(1);
  });

  test('a card change ends the transfer of the previous card', async () => {
    const {room, alex, mara} = await startSlowTransfer();

    alex.configure({sequenceNumber: 2, card: buildTestCard('alex')});
    await room.advance(10000);

    const cards = mara.changes.flatMap(change =>
      change.updatedPeers.map(peer => peer.card),
    );
    expect(cards.filter(card => card.thumb)).toEqual([]);
  });

  test('a card change keeps the listed peers', async () => {
    const {room, alex} = await startPair();

    alex.configure({sequenceNumber: 2});
    await room.advance(DISCOVERY_MS);

    expect(alex.changes.flatMap(change => change.removedPeerIds)).toEqual([]);
  });

  test('of two quick card changes only the last is advertised', async () => {
    const {room, alex, mara} = await startPair();

    alex.configure({sequenceNumber: 2});
    alex.configure({sequenceNumber: 3});
    await room.advance(DISCOVERY_MS);

    expect(alex.advertisedIds).toHaveLength(2);
    expect(mara.findPeer('alex').sequenceNumber).toBe(3);
  });
});

describe('stopping', () => {
  test('no byte is sent after a stop during a transfer', async () => {
    const {room, alex} = await startSlowTransfer();

    alex.engine.configure(null);
    room.traffic.length = 0;
    await room.advance(30000);

    expect(room.traffic.filter(packet => packet.sender === alex.radio)).toEqual(
      [],
    );
  });

  test('no timer, link, scan or advertisement remains', async () => {
    const {room, alex} = await startSlowTransfer();

    alex.engine.configure(null);
    await room.advance(0);

    const {controls} = alex.radio;
    expect(alex.clock.getTimerCount()).toBe(0);
    expect(controls.getConnectionCount()).toBe(0);
    expect([controls.isScanning(), controls.isAdvertising()]).toEqual([
      false,
      false,
    ]);
  });

  test('the last report removes every peer', async () => {
    const {room, alex} = await startPair();
    const {peerId} = alex.findPeer('mara');
    alex.changes.length = 0;

    alex.engine.configure(null);
    await room.advance(30000);

    expect(alex.changes).toMatchObject([
      {updatedPeers: [], removedPeerIds: [peerId]},
    ]);
  });

  test('a stop before the first signature advertises nothing', async () => {
    const room = createRoom();
    const alex = room.addPhone('alex');

    alex.engine.configure(null);
    await room.advance(DISCOVERY_MS);

    expect(room.traffic).toEqual([]);
  });
});

describe('radio errors', () => {
  const locationOff = {
    setUpRadio: controls => controls.setLocationServicesEnabled(false),
  };
  const scanOnly = {setUpRadio: controls => controls.setCanAdvertise(false)};

  test('a lasting scan error is reported once', async () => {
    const {room, alex} = await startPair({alexOptions: locationOff});

    await room.advance(30000);

    expect(alex.statuses).toEqual([
      {...NO_ERRORS, scanError: RadioErrorCode.LOCATION_SERVICES_OFF},
    ]);
  });

  test('peers appear without a restart once location is turned on', async () => {
    const {room, alex} = await startPair({
      alexOptions: {
        setUpRadio(controls) {
          controls.setLocationServicesEnabled(false);
          controls.setCanAdvertise(false);
        },
      },
    });

    alex.radio.controls.setLocationServicesEnabled(true);
    await room.advance(5000);

    expect(alex.listUsernames()).toEqual(['mara']);
  });

  test('a scan error clears in an empty room', async () => {
    const room = createRoom();
    const alex = room.addPhone('alex', locationOff);
    await room.advance(1000);

    alex.radio.controls.setLocationServicesEnabled(true);
    await room.advance(10000);

    expect(alex.statuses.at(-1)).toEqual(NO_ERRORS);
  });

  test('a phone that cannot advertise reports it and keeps scanning', async () => {
    const {alex} = await startPair({alexOptions: scanOnly});

    expect(alex.statuses).toEqual([
      {...NO_ERRORS, advertisingError: RadioErrorCode.ADVERTISING_UNSUPPORTED},
    ]);
    expect(alex.listUsernames()).toEqual(['mara']);
  });

  test('advertising resumes when it becomes possible', async () => {
    const {room, alex} = await startPair({alexOptions: scanOnly});

    alex.radio.controls.setCanAdvertise(true);
    await room.advance(5000);

    expect(alex.statuses.at(-1)).toEqual(NO_ERRORS);
    expect(alex.radio.controls.isAdvertising()).toBe(true);
  });
});
