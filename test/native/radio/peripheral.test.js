import {BluetoothState, RadioErrorCode} from '../../../src/domain/radio';
import {MAX_BUFFERED_CHUNK_COUNT} from '../../../src/native/radio/connection';
import {NATIVE_CALLBACK_TIMEOUT_MS} from '../../../src/native/radio/peripheral';
import {EPHEMERAL_ID, createChunks, createRadioScenario} from './radioScenario';

const MTU = 23;

let scenario;

beforeEach(() => {
  scenario = createRadioScenario();
});

function countServerOpenings(radio) {
  return radio.doubles.phone.callLog.filter(call => call === 'openServer')
    .length;
}

test('a new ID gets a new address on Android', async () => {
  const radio = scenario.addRadio();
  await scenario.startAdvertising(radio);
  const {address} = radio.doubles.phone.advertisement;

  await scenario.startAdvertising(radio, '00ff00ff');

  expect(radio.doubles.phone.advertisement.address).not.toBe(address);
});

test('keeps one server across ID rotations', async () => {
  const radio = scenario.addRadio();

  await scenario.startAdvertising(radio);
  await scenario.startAdvertising(radio, '00ff00ff');

  expect(countServerOpenings(radio)).toBe(1);
});

test('advertises again after Bluetooth turned off during a start', async () => {
  const radio = scenario.addRadio();
  const interruptedStart = radio.startAdvertising({ephemeralId: EPHEMERAL_ID});
  await scenario.clock.advance(5);
  radio.controls.setBluetoothState(BluetoothState.POWERED_OFF);
  await expect(interruptedStart).rejects.toMatchObject({name: 'RadioError'});
  radio.controls.setBluetoothState(BluetoothState.POWERED_ON);
  await scenario.clock.advance(0);

  await scenario.startAdvertising(radio);

  expect(radio.controls.isAdvertising()).toBe(true);
});

test('a start that the stack never answers fails at the timeout', async () => {
  const radio = scenario.addRadio();
  radio.doubles.phone.isStackUnresponsive = true;

  await expect(scenario.startAdvertising(radio)).rejects.toMatchObject({
    code: RadioErrorCode.ADVERTISING_FAILED,
  });
  expect(scenario.clock.getMonotonicTimeMs()).toBe(NATIVE_CALLBACK_TIMEOUT_MS);
});

test('opens a new server after a failed start', async () => {
  const radio = scenario.addRadio();
  radio.doubles.phone.advertisingErrorCode = 'E_FAILED';
  await scenario.startAdvertising(radio).catch(() => {});
  radio.doubles.phone.advertisingErrorCode = null;

  await scenario.startAdvertising(radio);

  expect(countServerOpenings(radio)).toBe(2);
});

test('a failed start leaves an open connection open', async () => {
  const radio = scenario.addRadio();
  const {incoming} = await scenario.connectRadios(scenario.addRadio(), radio);
  radio.doubles.phone.advertisingErrorCode = 'E_FAILED';

  await scenario.startAdvertising(radio).catch(() => {});

  expect(incoming.onClose).not.toHaveBeenCalled();
});

test('reports a missing advertising permission', async () => {
  const radio = scenario.addRadio();
  radio.doubles.phone.advertisingErrorCode = 'E_PERMISSION';

  await expect(scenario.startAdvertising(radio)).rejects.toMatchObject({
    code: RadioErrorCode.PERMISSION_DENIED,
  });
});

test('iOS repeats a refused notification when its shared queue has capacity', async () => {
  const radio = scenario.addRadio({platform: 'ios'});
  const first = await scenario.connectRadios(scenario.addRadio(), radio);
  const second = await scenario.connectRadios(scenario.addRadio(), radio);
  const chunks = createChunks(20, MTU);

  first.incoming.connection.send(chunks);
  second.incoming.connection.send(chunks);
  await scenario.clock.advance(1000);

  expect(radio.doubles.phone.callLog).toContain('notificationRefused');
  expect(first.outgoing.chunks).toEqual(chunks);
  expect(second.outgoing.chunks).toEqual(chunks);
});

test('a send that waits for the iOS queue rejects when the link is lost', async () => {
  const radio = scenario.addRadio({platform: 'ios'});
  const {incoming} = await scenario.connectRadios(scenario.addRadio(), radio);
  const send = incoming.connection.send(createChunks(20, MTU));
  await scenario.clock.advance(0);

  radio.controls.dropConnections();

  await expect(send).rejects.toMatchObject({
    code: RadioErrorCode.CONNECTION_CLOSED,
  });
});

test('a new connection on a lingering link closes the previous one', async () => {
  const central = scenario.addRadio();
  const {outgoing, incoming, handle} = await scenario.connectRadios(
    central,
    scenario.addRadio(),
  );

  outgoing.connection.close();
  await scenario.openConnection(await scenario.connect(central, handle));

  expect(incoming.onClose).toHaveBeenCalledTimes(1);
});

test('refuses a connection that starts after stopAdvertising', async () => {
  const central = scenario.addRadio();
  const radio = scenario.addRadio();
  const {handle, incomingConnections} = await scenario.discover(central, radio);
  const connection = await scenario.connect(central, handle);
  await radio.stopAdvertising();

  const outgoing = await scenario.openConnection(connection);
  await scenario.clock.advance(100);

  expect(incomingConnections).toEqual([]);
  expect(outgoing.onClose).toHaveBeenCalledTimes(1);
});

test('closes an unopened connection whose buffer overflows', async () => {
  const central = scenario.addRadio();
  const {handle} = await scenario.discover(central, scenario.addRadio());
  const {connection} = await scenario.openConnection(
    await scenario.connect(central, handle),
  );

  const send = connection.send(createChunks(2 * MAX_BUFFERED_CHUNK_COUNT, 23));

  await expect(scenario.waitFor(send)).rejects.toMatchObject({
    code: RadioErrorCode.CONNECTION_CLOSED,
  });
});
