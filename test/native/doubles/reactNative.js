import {EventEmitter} from 'node:events';

/** The part of React Native's `EventEmitter` that libraries use. */
export class SubscriptionEmitter extends EventEmitter {
  addListener(eventName, listener) {
    super.addListener(eventName, listener);
    return {remove: () => this.removeListener(eventName, listener)};
  }
}

/**
 * Loads the real JavaScript of the library `libraryName` over the doubles in `nativeModules`.
 * Returns it with the emitter of native events and the headless tasks that it registered.
 */
export function loadLibrary(libraryName, {platform, nativeModules}) {
  const nativeEvents = new SubscriptionEmitter();
  const headlessTasks = new Map();

  global.__DEV__ = false;
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: {
      registerHeadlessTask: (name, getTask) => headlessTasks.set(name, getTask),
    },
    NativeEventEmitter: jest.fn(() => nativeEvents),
    NativeModules: nativeModules,
    Platform: {OS: platform},
  }));
  jest.doMock(
    'react-native/Libraries/vendor/emitter/EventEmitter',
    () => SubscriptionEmitter,
  );

  return {library: require(libraryName), nativeEvents, headlessTasks};
}
