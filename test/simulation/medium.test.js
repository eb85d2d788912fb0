import {BluetoothState, RadioErrorCode} from '../../src/domain/radio';
import {RELIABLE_MODEL} from './models';
import {
  CONNECT_TIMEOUT_MS,
  createTestRoom,
  openConnection,
  trackPromise,
} from './testRoom';

const CREDENTIALS = {networkName: 'DIRECT-ab-test', passphrase: 'passphrase'};

async function createConnectedRoom(options) {
  const room = await createTestRoom(options);
  const attempt = room.central.connect(room.handle, CONNECT_TIMEOUT_MS);
  await room.clock.advance(100);
  const centralSide = openConnection(await attempt.promise);
  await room.clock.advance(100);
  return {...room, centralSide};
}

describe('beacons', () => {
  test('use a new handle after each advertising start', async () => {
    const {clock, handle, sightings, startAdvertising} = await createTestRoom();

    await startAdvertising();
    await clock.advance(1000);

    expect(sightings.at(-1).handle).not.toBe(handle);
  });

  test('do not reach a radio beyond 50 m', async () => {
    const {clock, peripheral, sightings} = await createTestRoom();

    peripheral.controls.setPosition({x: 51, y: 0});
    await clock.advance(5000);

    expect(sightings).toHaveLength(1);
  });

  test('carry no ID when their visibility is no_id', async () => {
    const {clock, peripheral, sightings} = await createTestRoom();

    peripheral.controls.setBeaconVisibility('no_id');
    await clock.advance(1000);

    expect(sightings.at(-1).ephemeralId).toBeNull();
  });
});

test('turning location services off ends the scan with an error', async () => {
  const {central, scanErrors} = await createTestRoom();

  central.controls.setLocationServicesEnabled(false);

  expect(scanErrors).toEqual([RadioErrorCode.LOCATION_SERVICES_OFF]);
});

describe('connect', () => {
  test('stays pending until the timeout when the handle is stale', async () => {
    const {clock, central, handle, startAdvertising} = await createTestRoom();
    await startAdvertising();
    const outcome = trackPromise(
      central.connect(handle, CONNECT_TIMEOUT_MS).promise,
    );

    await clock.advance(CONNECT_TIMEOUT_MS - 1);
    expect(outcome.status).toBe('pending');
    await clock.advance(1);
    expect(outcome.value.code).toBe(RadioErrorCode.CONNECT_FAILED);
  });

  test('rejects and reports a second pending call', async () => {
    const {central, handle} = await createTestRoom();
    central.connect(handle, CONNECT_TIMEOUT_MS);

    await expect(
      central.connect(handle, CONNECT_TIMEOUT_MS).promise,
    ).rejects.toThrow();
    expect(central.controls.getViolations()).toHaveLength(1);
  });
});

describe('a connection', () => {
  test('delivers in order the chunks that arrived before open', async () => {
    const {clock, centralSide, incomingConnections} =
      await createConnectedRoom();
    const chunks = Array.from({length: 60}, (_, index) => Uint8Array.of(index));
    centralSide.connection.send(chunks);
    await clock.advance(1000);

    expect(openConnection(incomingConnections[0]).chunks).toEqual(chunks);
  });

  test('rejects a chunk above the limit of the smaller MTU', async () => {
    const {centralSide} = await createConnectedRoom({peripheralMtu: 23});

    await expect(
      centralSide.connection.send([new Uint8Array(21)]),
    ).rejects.toThrow();
  });

  test('rejects overlapping sends', async () => {
    const {centralSide} = await createConnectedRoom();
    centralSide.connection.send([Uint8Array.of(1)]);

    await expect(
      centralSide.connection.send([Uint8Array.of(2)]),
    ).rejects.toThrow();
  });

  test('reports a close to the remote side only', async () => {
    const {clock, centralSide, incomingConnections} =
      await createConnectedRoom();
    const peripheralSide = openConnection(incomingConnections[0]);

    centralSide.connection.close();
    await clock.advance(100);

    expect([centralSide.closeCount, peripheralSide.closeCount]).toEqual([0, 1]);
  });

  test('closes on both sides when one turns Bluetooth off', async () => {
    const {clock, central, centralSide, incomingConnections} =
      await createConnectedRoom();
    const peripheralSide = openConnection(incomingConnections[0]);

    central.controls.setBluetoothState(BluetoothState.POWERED_OFF);
    await clock.advance(100);

    expect([centralSide.closeCount, peripheralSide.closeCount]).toEqual([1, 1]);
  });

  test('rejects the pending send when the link is lost', async () => {
    const model = {...RELIABLE_MODEL, linkLossProbability: 1};
    const {clock, centralSide} = await createConnectedRoom({model});

    const outcome = trackPromise(
      centralSide.connection.send([Uint8Array.of(1)]),
    );
    await clock.advance(100);

    expect(outcome.value.code).toBe(RadioErrorCode.CONNECTION_CLOSED);
  });

  test('runs no callback of a killed process', async () => {
    const {clock, central, centralSide} = await createConnectedRoom();
    const outcome = trackPromise(
      centralSide.connection.send([Uint8Array.of(1)]),
    );

    central.controls.killProcess();
    await clock.advance(1000);

    expect([outcome.status, centralSide.closeCount]).toEqual(['pending', 0]);
  });
});

describe('Wi-Fi Direct', () => {
  async function transferMessage({bytes, passphrase = CREDENTIALS.passphrase}) {
    const {clock, central: owner, peripheral: member} = await createTestRoom();
    const received = trackPromise(
      owner.wifiDirect
        .createGroup(CREDENTIALS)
        .then(() => owner.wifiDirect.receive(4)),
    );
    await clock.advance(1000);
    const sent = trackPromise(
      member.wifiDirect
        .joinGroup({...CREDENTIALS, passphrase})
        .then(() => member.wifiDirect.send(bytes)),
    );
    await clock.advance(1000);
    return {received, sent};
  }

  test('delivers a message to the group owner', async () => {
    const {received} = await transferMessage({
      bytes: Uint8Array.of(1, 2, 3, 4),
    });

    expect(received.value).toEqual(Uint8Array.of(1, 2, 3, 4));
  });

  test('rejects a message above maxByteCount', async () => {
    const {received} = await transferMessage({bytes: new Uint8Array(5)});

    expect(received.status).toBe('rejected');
  });

  test('rejects a member with the wrong passphrase', async () => {
    const {sent} = await transferMessage({
      bytes: Uint8Array.of(1),
      passphrase: 'incorrect',
    });

    expect(sent.status).toBe('rejected');
  });

  test('rejects a pending call on leaveGroup', async () => {
    const {central} = await createTestRoom();
    const creation = central.wifiDirect.createGroup(CREDENTIALS);

    central.wifiDirect.leaveGroup();

    await expect(creation).rejects.toThrow(RadioErrorCode.WIFI_DIRECT_FAILED);
  });
});
