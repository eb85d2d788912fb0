import {BluetoothState, RadioErrorCode} from '../../../src/domain/radio';
import {PLATFORM_PAIRS} from './contractSubjects';
import {
  CONNECT_TIMEOUT_MS,
  createChunks,
  createRadioScenario,
} from './radioScenario';

const MTU = 27;
const CLOSE_DELAY_MS = 2000;
const CONNECT_FAILED = {code: RadioErrorCode.CONNECT_FAILED};
const CONNECTION_CLOSED = {code: RadioErrorCode.CONNECTION_CLOSED};
const DIRECTIONS = [
  ['outgoing', 'incoming'],
  ['incoming', 'outgoing'],
];

describe.each(PLATFORM_PAIRS)(
  '%s',
  (_, createMedium, centralPlatform, peripheralPlatform) => {
    let scenario;
    let central;
    let peripheral;

    beforeEach(() => {
      scenario = createRadioScenario(createMedium);
      central = scenario.addRadio({platform: centralPlatform, mtu: 515});
      peripheral = scenario.addRadio({platform: peripheralPlatform, mtu: MTU});
    });

    const connectRadios = () => scenario.connectRadios(central, peripheral);

    async function transfer(sender, chunks) {
      await scenario.waitFor(sender.connection.send(chunks));
      await scenario.clock.advance(100);
    }

    test('both ends report the smaller MTU', async () => {
      const {outgoing, incoming} = await connectRadios();

      expect(outgoing.connection.mtu).toBe(MTU);
      expect(incoming.connection.mtu).toBe(MTU);
    });

    test('carries long messages in both directions at once, in order', async () => {
      const {outgoing, incoming} = await connectRadios();
      const chunks = createChunks(30, MTU);

      const incomingSend = incoming.connection.send(chunks);
      await transfer(outgoing, chunks);
      await scenario.waitFor(incomingSend);

      expect(incoming.chunks).toEqual(chunks);
      expect(outgoing.chunks).toEqual(chunks);
    });

    test('delivers the chunks that arrived before open', async () => {
      const {handle, incomingConnections} = await scenario.discover(
        central,
        peripheral,
      );
      const connection = await scenario.connect(central, handle);
      const chunks = createChunks(3, MTU);
      await transfer(await scenario.openConnection(connection), chunks);

      const incoming = await scenario.openConnection(incomingConnections[0]);

      expect(incoming.chunks).toEqual(chunks);
    });

    describe.each(DIRECTIONS)('closing the %s end', (localName, remoteName) => {
      let local;
      let remote;

      beforeEach(async () => {
        ({[localName]: local, [remoteName]: remote} = await connectRadios());
      });

      test('calls onClose once, and only on the other end', async () => {
        local.connection.close();
        local.connection.close();
        await scenario.clock.advance(CLOSE_DELAY_MS);

        expect(local.onClose).not.toHaveBeenCalled();
        expect(remote.onClose).toHaveBeenCalledTimes(1);
      });

      test('ends the link', async () => {
        local.connection.close();
        await scenario.clock.advance(CLOSE_DELAY_MS);

        expect(central.controls.getConnectionCount()).toBe(0);
      });

      test('loses nothing of a completed send', async () => {
        const chunks = createChunks(11, MTU);

        await scenario.waitFor(
          local.connection.send(chunks).then(local.connection.close),
        );
        await scenario.clock.advance(CLOSE_DELAY_MS);

        expect(remote.chunks).toEqual(chunks);
      });

      test('rejects a pending send', async () => {
        const send = local.connection.send(createChunks(30, MTU));

        local.connection.close();

        await expect(send).rejects.toMatchObject(CONNECTION_CLOSED);
      });

      test('rejects a later send on the other end', async () => {
        local.connection.close();
        await scenario.clock.advance(CLOSE_DELAY_MS);

        await expect(
          remote.connection.send(createChunks(1, MTU)),
        ).rejects.toMatchObject(CONNECTION_CLOSED);
      });
    });

    test.each([
      ['a lost link', radio => radio.controls.dropConnections()],
      ['shutDown', radio => radio.shutDown()],
      [
        'turning Bluetooth off',
        radio => radio.controls.setBluetoothState(BluetoothState.POWERED_OFF),
      ],
    ])('%s on the peripheral closes both ends', async (__, interrupt) => {
      const {outgoing, incoming} = await connectRadios();

      interrupt(peripheral);
      await scenario.clock.advance(CLOSE_DELAY_MS);

      expect(outgoing.onClose).toHaveBeenCalledTimes(1);
      expect(incoming.onClose).toHaveBeenCalledTimes(1);
    });

    test('shutDown on the central closes both ends', async () => {
      const {outgoing, incoming} = await connectRadios();

      central.shutDown();
      await scenario.clock.advance(CLOSE_DELAY_MS);

      expect(outgoing.onClose).toHaveBeenCalledTimes(1);
      expect(incoming.onClose).toHaveBeenCalledTimes(1);
    });

    test('stopAdvertising leaves a connection open', async () => {
      const {outgoing, incoming} = await connectRadios();
      const chunks = createChunks(2, MTU);

      await scenario.waitFor(peripheral.stopAdvertising());
      await transfer(incoming, chunks);

      expect(outgoing.chunks).toEqual(chunks);
    });

    test('a reconnection directly after close is a new connection', async () => {
      const {outgoing, handle, incomingConnections} = await connectRadios();
      const chunks = createChunks(2, MTU);

      outgoing.connection.close();
      const connection = await scenario.connect(central, handle);
      await transfer(await scenario.openConnection(connection), chunks);

      const incoming = await scenario.openConnection(incomingConnections[1]);
      expect(incoming.chunks).toEqual(chunks);
    });

    test('connects again after Bluetooth was turned off and on', async () => {
      await connectRadios();
      peripheral.controls.setBluetoothState(BluetoothState.POWERED_OFF);
      await scenario.clock.advance(10000);
      peripheral.controls.setBluetoothState(BluetoothState.POWERED_ON);
      await scenario.clock.advance(100);
      const chunks = createChunks(2, MTU);

      const {outgoing, incoming} = await connectRadios();
      await transfer(outgoing, chunks);

      expect(incoming.chunks).toEqual(chunks);
    });

    test('a connect to a silent handle fails at its timeout', async () => {
      const {handle} = await scenario.discover(central, peripheral);
      await scenario.waitFor(peripheral.stopAdvertising());
      const startMs = scenario.clock.getMonotonicTimeMs();

      await expect(scenario.connect(central, handle)).rejects.toMatchObject(
        CONNECT_FAILED,
      );
      expect(scenario.clock.getMonotonicTimeMs() - startMs).toBe(
        CONNECT_TIMEOUT_MS,
      );
    });

    test('a cancelled connect rejects and leaves no link', async () => {
      const {handle} = await scenario.discover(central, peripheral);
      const {promise, cancel} = central.connect(handle, CONNECT_TIMEOUT_MS);
      await scenario.clock.advance(10);

      cancel();

      await expect(promise).rejects.toMatchObject(CONNECT_FAILED);
      await scenario.clock.advance(100);
      expect(central.controls.getConnectionCount()).toBe(0);
    });

    test('a connect succeeds directly after a cancelled one', async () => {
      const {handle} = await scenario.discover(central, peripheral);
      const cancelled = central.connect(handle, CONNECT_TIMEOUT_MS);
      cancelled.promise.catch(() => {});
      await scenario.clock.advance(10);

      cancelled.cancel();
      const connection = await scenario.connect(central, handle);

      await expect(scenario.openConnection(connection)).resolves.toBeDefined();
    });

    test('rejects a second pending connect', async () => {
      const {handle} = await scenario.discover(central, peripheral);
      central.connect(handle, CONNECT_TIMEOUT_MS);

      await expect(
        central.connect(handle, CONNECT_TIMEOUT_MS).promise,
      ).rejects.toMatchObject(CONNECT_FAILED);
    });

    test('open rejects when the link is already lost', async () => {
      const {handle} = await scenario.discover(central, peripheral);
      const connection = await scenario.connect(central, handle);

      central.controls.dropConnections();

      await expect(scenario.openConnection(connection)).rejects.toMatchObject(
        CONNECTION_CLOSED,
      );
    });
  },
);
