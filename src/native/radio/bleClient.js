import {BluetoothState, RadioError, RadioErrorCode} from '../../domain/radio';
import {ignoreError} from './promises';

// `Unknown` is absent: iOS reports it until a new manager is ready. Android reports `Resetting`
// while Bluetooth turns on or off.
const BLUETOOTH_STATES = {
  PoweredOn: BluetoothState.POWERED_ON,
  PoweredOff: BluetoothState.POWERED_OFF,
  Resetting: BluetoothState.POWERED_OFF,
  Unauthorized: BluetoothState.UNAUTHORIZED,
  Unsupported: BluetoothState.UNSUPPORTED,
};

/**
 * Owns ble-plx's `BleManager` singleton and the Bluetooth state that it reports. The manager is
 * created on first use, because creating it shows the permission prompt on iOS.
 * `onUnavailable()` runs when Bluetooth stops being usable, before any state listener.
 */
export function createBleClient({BleManager, onUnavailable}) {
  const stateListeners = new Set();
  let state = null;
  let managerPromise = null;
  let destruction = Promise.resolve();

  function updateState(nextState) {
    const previousState = state;
    state = nextState;
    if (previousState === null || previousState === nextState) {
      return;
    }
    if (previousState === BluetoothState.POWERED_ON) {
      onUnavailable();
    }
    [...stateListeners].forEach(listener => listener(nextState));
  }

  async function createManager() {
    // Until `destroy` resolves, the constructor returns the old instance.
    await destruction;
    const manager = new BleManager();
    return new Promise(resolve => {
      function handleState(libraryState) {
        if (libraryState in BLUETOOTH_STATES) {
          updateState(BLUETOOTH_STATES[libraryState]);
          resolve(manager);
        }
      }
      manager.onStateChange(handleState);
      manager.state().then(handleState, () => handleState('Unsupported'));
    });
  }

  /** Resolves the manager once the Bluetooth state is known. */
  function getManager() {
    managerPromise ??= createManager();
    return managerPromise;
  }

  async function getState() {
    await getManager();
    return state;
  }

  /** Resolves the manager, or rejects with the reason why Bluetooth is unusable. */
  async function getPoweredOnManager() {
    const manager = await getManager();
    if (state === BluetoothState.UNAUTHORIZED) {
      throw new RadioError(RadioErrorCode.PERMISSION_DENIED);
    }
    if (state !== BluetoothState.POWERED_ON) {
      throw new RadioError(RadioErrorCode.BLUETOOTH_OFF);
    }
    return manager;
  }

  function subscribeToState(listener) {
    stateListeners.add(listener);
    getManager();
    return () => stateListeners.delete(listener);
  }

  /** Frees every device and attribute that ble-plx has cached. Subscriptions stay active. */
  function destroyManager() {
    if (managerPromise) {
      destruction = managerPromise
        .then(manager => manager.destroy())
        .catch(ignoreError);
      managerPromise = null;
      if (stateListeners.size > 0) {
        getManager();
      }
    }
    return destruction;
  }

  return {getState, getPoweredOnManager, subscribeToState, destroyManager};
}
