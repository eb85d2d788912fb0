import {createGeolocation} from '../../src/native/createGeolocation';
import {createVirtualClock} from '../simulation/virtualClock';

const TIMEOUT_MS = 10000;

/**
 * The library double follows its implementation.native.ts, including the reuse of watch IDs, and
 * RNCGeolocation.mm, where a single request stops the watch until every watch is cleared.
 */
function setUpGeolocation({status = 'granted'} = {}) {
  const clock = createVirtualClock();
  const watches = new Map();
  const requests = [];
  let isObserving = false;
  const Geolocation = {
    setRNConfiguration: jest.fn(),
    getCurrentPosition(onFix, onError) {
      isObserving = false;
      requests.push({onFix, onError});
    },
    watchPosition(onFix, onError) {
      isObserving ||= watches.size === 0;
      const watchId = watches.size + 1000;
      watches.set(watchId, {onFix, onError});
      return watchId;
    },
    clearWatch: watchId => watches.delete(watchId),
  };
  const permissions = {checkAll: async () => [{id: 'location', status}]};
  const geolocation = createGeolocation({Geolocation, permissions, clock});

  const buildFix = (accuracy, ageMs = 0) => ({
    coords: {latitude: 38.71, longitude: -9.14, accuracy},
    timestamp: clock.getTimeMs() - ageMs,
  });

  return {
    Geolocation,
    clock,
    watches,
    requests,
    emitNetworkFix: accuracy => requests.at(-1).onFix(buildFix(accuracy)),
    emitSatelliteFix(accuracy, ageMs) {
      if (isObserving) {
        watches.forEach(watch => watch.onFix(buildFix(accuracy, ageMs)));
      }
    },
    async startRequest() {
      const position = geolocation.getPosition(TIMEOUT_MS);
      await clock.advance(0);
      return {position};
    },
  };
}

test('resolves an accurate fix without waiting for the timeout', async () => {
  const {startRequest, emitSatelliteFix} = setUpGeolocation();
  const {position} = await startRequest();

  emitSatelliteFix(12);

  expect(await position).toEqual({lat: 38.71, lng: -9.14, accuracyM: 12});
});

test('resolves the best coarse fix at the timeout', async () => {
  const {startRequest, emitNetworkFix, emitSatelliteFix, clock} =
    setUpGeolocation();
  const {position} = await startRequest();

  emitSatelliteFix(900);
  emitNetworkFix(120);
  emitSatelliteFix(300);
  await clock.advance(TIMEOUT_MS);

  expect((await position).accuracyM).toBe(120);
});

test('resolves null when the library never answers', async () => {
  const {startRequest, clock} = setUpGeolocation();
  const {position} = await startRequest();

  await clock.advance(TIMEOUT_MS);

  expect(await position).toBeNull();
});

test.each([
  ['older than a minute', 5, 60001],
  ['with a negative accuracy', -1, 0],
])('skips a fix %s and uses the next', async (_, accuracy, ageMs) => {
  const {startRequest, emitSatelliteFix} = setUpGeolocation();
  const {position} = await startRequest();

  emitSatelliteFix(accuracy, ageMs);
  emitSatelliteFix(20);

  expect((await position).accuracyM).toBe(20);
});

test('uses the network fix when approximate permission fails the watch', async () => {
  const {startRequest, watches, emitNetworkFix, clock} = setUpGeolocation();
  const {position} = await startRequest();

  watches.forEach(watch => watch.onError({code: 2}));
  emitNetworkFix(2000);
  await clock.advance(TIMEOUT_MS);

  expect((await position).accuracyM).toBe(2000);
});

test('resolves null without a request when permission is missing', async () => {
  const {startRequest, requests} = setUpGeolocation({status: 'not_asked'});

  const {position} = await startRequest();

  expect(await position).toBeNull();
  expect(requests).toEqual([]);
});

test('leaves no watch or timer after a fix', async () => {
  const {startRequest, emitSatelliteFix, watches, clock} = setUpGeolocation();
  await startRequest();

  emitSatelliteFix(12);

  expect([watches.size, clock.getTimerCount()]).toEqual([0, 0]);
});

test('a request that overlaps an earlier one gets its whole timeout', async () => {
  const {startRequest, emitSatelliteFix, clock} = setUpGeolocation();
  await startRequest();
  await clock.advance(8000);
  const {position} = await startRequest();

  await clock.advance(9000);
  emitSatelliteFix(12);

  expect((await position).accuracyM).toBe(12);
});

test('a request keeps receiving fixes after a later one starts', async () => {
  const {startRequest, emitSatelliteFix, clock} = setUpGeolocation();
  const {position} = await startRequest();
  await startRequest();

  emitSatelliteFix(12);
  await clock.advance(TIMEOUT_MS);

  expect(await position).toMatchObject({accuracyM: 12});
});

test('stops the library from prompting for permission', () => {
  const {Geolocation} = setUpGeolocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});
