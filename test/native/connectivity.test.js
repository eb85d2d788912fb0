import {createConnectivity} from '../../src/native/createConnectivity';
import {loadLibrary} from './doubles/reactNative';

/** Returns the adapter on NetInfo's real JavaScript. As on iOS, states have no reachability. */
function setUpConnectivity(isConnected) {
  const RNCNetInfo = {
    configure: () => {},
    getCurrentState: async () => ({type: 'wifi', isConnected}),
  };
  const {library, nativeEvents} = loadLibrary(
    '@react-native-community/netinfo',
    {platform: 'ios', nativeModules: {RNCNetInfo}},
  );
  return {
    connectivity: createConnectivity({NetInfo: library.default}),
    emitState: state =>
      nativeEvents.emit('netInfo.networkStatusDidChange', state),
  };
}

beforeEach(() => {
  jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No network'));
});

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s gives isOnline %s', async (isConnected, isOnline) => {
  const {connectivity} = setUpConnectivity(isConnected);

  expect(await connectivity.isOnline()).toBe(isOnline);
});

test('reports a lost connection', async () => {
  const {connectivity, emitState} = setUpConnectivity(true);
  const listener = jest.fn();
  connectivity.subscribe(listener);
  await connectivity.isOnline();

  emitState({type: 'none', isConnected: false});

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('makes no reachability request', async () => {
  const {connectivity, emitState} = setUpConnectivity(true);

  connectivity.subscribe(() => {});
  await connectivity.isOnline();
  emitState({type: 'cellular', isConnected: true});

  expect(global.fetch).not.toHaveBeenCalled();
});
