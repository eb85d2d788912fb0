import {ScanMode} from '../../src/domain/radio';
import {createMedium} from './medium';
import {createVirtualClock} from './virtualClock';

export const CONNECT_TIMEOUT_MS = 6000;

/** Returns an object whose `status` and `value` follow `promise`. */
export function trackPromise(promise) {
  const outcome = {status: 'pending', value: undefined};
  promise.then(
    value => Object.assign(outcome, {status: 'resolved', value}),
    value => Object.assign(outcome, {status: 'rejected', value}),
  );
  return outcome;
}

/** Opens `connection` and returns a record of what it delivers. */
export function openConnection(connection) {
  const side = {connection, chunks: [], closeCount: 0};
  side.opening = trackPromise(
    connection.open({
      onChunk: chunk => side.chunks.push(chunk),
      onClose: () => (side.closeCount += 1),
    }),
  );
  return side;
}

/** Resolves a medium with one advertising radio, and one scanning radio that has sighted it. */
export async function createTestRoom({model, seed, peripheralMtu} = {}) {
  const clock = createVirtualClock();
  const medium = createMedium({clock, model, seed});
  const central = medium.addRadio({mtu: 517});
  const peripheral = medium.addRadio({
    position: {x: 1, y: 0},
    mtu: peripheralMtu,
  });
  const sightings = [];
  const scanErrors = [];
  const incomingConnections = [];
  const startAdvertising = () =>
    peripheral.startAdvertising({
      ephemeralId: 'a91f3c00',
      onConnection: connection => incomingConnections.push(connection),
    });

  await startAdvertising();
  await central.startScan({
    mode: ScanMode.FOREGROUND,
    onSighting: sighting => sightings.push(sighting),
    onError: error => scanErrors.push(error.code),
  });
  while (sightings.length === 0) {
    await clock.advance(100);
  }
  const [{handle}] = sightings;
  return {
    clock,
    medium,
    central,
    peripheral,
    handle,
    sightings,
    scanErrors,
    incomingConnections,
    startAdvertising,
  };
}
