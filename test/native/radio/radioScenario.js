import {ScanMode, getChunkSize} from '../../../src/domain/radio';
import {createPhoneClock} from '../../simulation/phoneClock';
import {createVirtualClock} from '../../simulation/virtualClock';
import {createAdapterMedium} from './adapterMedium';

export const EPHEMERAL_ID = 'a91f3c07';
export const CONNECT_TIMEOUT_MS = 6000;
export const CREDENTIALS = {
  networkName: 'DIRECT-ab-0123456789abcdef',
  passphrase: 'correct-passphrase',
};

const STEP_MS = 50;
const MAX_WAIT_MS = 60000;

/** Returns `chunkCount` distinct chunks of the largest size for `mtu`. */
export function createChunks(chunkCount, mtu) {
  return Array.from({length: chunkCount}, (_, index) =>
    new Uint8Array(getChunkSize(mtu)).fill(index),
  );
}

/** Steps that the radio tests share, on a new virtual clock and medium. */
export function createRadioScenario(createMedium = createAdapterMedium) {
  const clock = createVirtualClock();
  const medium = createMedium({clock});

  /** The adapter's own timers are those of `radio.clock`. */
  function addRadio(options) {
    const radioClock = createPhoneClock(clock);
    const radio = medium.addRadio({...options, clock: radioClock});
    return Object.assign(radio, {clock: radioClock});
  }

  /** Advances the clock until `promise` settles, and returns it. */
  async function waitFor(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await clock.advance(0);
    for (let elapsedMs = 0; !isSettled; elapsedMs += STEP_MS) {
      if (elapsedMs > MAX_WAIT_MS) {
        throw new Error(`The promise is still pending after ${MAX_WAIT_MS} ms`);
      }
      await clock.advance(STEP_MS);
    }
    return promise;
  }

  /** Resolves the array that collects the radio's incoming connections. */
  async function startAdvertising(radio, ephemeralId = EPHEMERAL_ID) {
    const connections = [];
    const onConnection = connection => connections.push(connection);
    await waitFor(radio.startAdvertising({ephemeralId, onConnection}));
    return connections;
  }

  /** Resolves the arrays that collect the sightings and the error codes, a rejection included. */
  async function startScan(radio, mode = ScanMode.FOREGROUND) {
    const sightings = [];
    const errorCodes = [];
    const onSighting = sighting => sightings.push(sighting);
    const onError = error => errorCodes.push(error.code);
    await waitFor(radio.startScan({mode, onSighting, onError}).catch(onError));
    return {sightings, errorCodes};
  }

  /** Resolves `{connection, chunks, onClose}`, which record what arrives. */
  async function openConnection(connection) {
    const chunks = [];
    const onClose = jest.fn();
    const onChunk = chunk => chunks.push(chunk);
    await waitFor(connection.open({onChunk, onClose}));
    return {connection, chunks, onClose};
  }

  /** Makes `central` sight `peripheral`. Resolves `{handle, incomingConnections}`. */
  async function discover(central, peripheral) {
    const incomingConnections = await startAdvertising(peripheral);
    const {sightings} = await startScan(central);
    await clock.advance(1500);
    return {handle: sightings.at(-1).handle, incomingConnections};
  }

  function connect(central, handle) {
    return waitFor(central.connect(handle, CONNECT_TIMEOUT_MS).promise);
  }

  /** Resolves both open ends of one connection, as `{outgoing, incoming}`, and the discovery. */
  async function connectRadios(central, peripheral) {
    const {handle, incomingConnections} = await discover(central, peripheral);
    const outgoing = await openConnection(await connect(central, handle));
    const incoming = await openConnection(incomingConnections[0]);
    return {outgoing, incoming, handle, incomingConnections};
  }

  async function formGroup(owner, member) {
    await waitFor(owner.wifiDirect.createGroup(CREDENTIALS));
    await waitFor(member.wifiDirect.joinGroup(CREDENTIALS));
  }

  return {
    clock,
    addRadio,
    waitFor,
    startAdvertising,
    startScan,
    openConnection,
    discover,
    connect,
    connectRadios,
    formGroup,
  };
}
