import {RadioErrorCode} from '../../../src/domain/radio';
import {
  CONNECT_TIMEOUT_MS,
  createChunks,
  createRadioScenario,
} from './radioScenario';

let scenario;
let central;
let peripheral;
let phone;

beforeEach(() => {
  scenario = createRadioScenario();
  central = scenario.addRadio({mtu: 517});
  peripheral = scenario.addRadio({mtu: 517});
  ({phone} = central.doubles);
});

test('negotiates an MTU that carries 512 bytes', async () => {
  const {outgoing} = await scenario.connectRadios(central, peripheral);

  expect(outgoing.connection.mtu).toBe(515);
});

test('continues at the default MTU when the MTU request fails', async () => {
  phone.isMtuRequestFailing = true;
  const chunks = createChunks(20, 23);

  const {outgoing, incoming} = await scenario.connectRadios(
    central,
    peripheral,
  );
  await scenario.waitFor(outgoing.connection.send(chunks));

  expect(outgoing.connection.mtu).toBe(23);
  expect(incoming.chunks).toEqual(chunks);
});

test('asks for a response to every eighth chunk and to the last', async () => {
  const {outgoing} = await scenario.connectRadios(central, peripheral);
  phone.callLog = [];

  await scenario.waitFor(outgoing.connection.send(createChunks(18, 515)));

  const requestIndexes = [...phone.callLog.keys()].filter(
    index => phone.callLog[index] === 'writeRequest',
  );
  expect(requestIndexes).toEqual([7, 15, 17]);
});

test('discovers the services of one connection at a time', async () => {
  const connections = [];
  for (const radio of [peripheral, scenario.addRadio()]) {
    const {handle} = await scenario.discover(central, radio);
    connections.push(await scenario.connect(central, handle));
    await radio.stopAdvertising();
  }

  await scenario.waitFor(
    Promise.all(connections.map(connection => connection.open({onClose() {}}))),
  );

  expect(phone.callLog.filter(call => call.startsWith('discovery'))).toEqual([
    'discoveryStarted',
    'discoveryFinished',
    'discoveryStarted',
    'discoveryFinished',
  ]);
});

test('refuses a second connect to a connected handle, which would end the first', async () => {
  const {outgoing, handle} = await scenario.connectRadios(central, peripheral);

  await expect(scenario.connect(central, handle)).rejects.toMatchObject({
    code: RadioErrorCode.CONNECT_FAILED,
  });
  expect(outgoing.onClose).not.toHaveBeenCalled();
});

test('cancels a connect that has not reached the native module yet', async () => {
  const {handle} = await scenario.discover(central, peripheral);
  const manager = new central.doubles.blePlx.BleManager();
  const {connectToDevice} = manager;
  const attempt = central.connect(handle, CONNECT_TIMEOUT_MS);
  manager.connectToDevice = (...parameters) => {
    Promise.resolve().then(attempt.cancel);
    return connectToDevice(...parameters);
  };

  await expect(attempt.promise).rejects.toBeDefined();
  await scenario.clock.advance(0);

  expect(central.doubles.getPendingConnectCount()).toBe(0);
});

test('open rejects when the remote phone has no such service', async () => {
  const {handle} = await scenario.discover(central, peripheral);
  const connection = await scenario.connect(central, handle);
  await scenario.waitFor(peripheral.shutDown());

  await expect(scenario.openConnection(connection)).rejects.toMatchObject({
    code: RadioErrorCode.CONNECTION_CLOSED,
  });
});

test("an error holds no device address, although the library's does", async () => {
  const {outgoing, handle} = await scenario.connectRadios(central, peripheral);
  const send = outgoing.connection.send(createChunks(1, 515));

  central.controls.dropConnections();

  const error = await send.catch(reason => reason);
  expect(JSON.stringify([error, error.message, error.cause])).not.toContain(
    handle,
  );
});
