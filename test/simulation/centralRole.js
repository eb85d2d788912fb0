import {RadioError, RadioErrorCode} from '../../src/domain/radio';
import {getAdapterErrorCode, getScanErrorCode} from './device';
import {createLink} from './link';
import {startProcess} from './process';
import {isInRange} from './propagation';

function createFailedAttempt(errorCode) {
  return {promise: Promise.reject(new RadioError(errorCode)), cancel() {}};
}

/** Returns the scanning and connecting operations of `device`. */
export function createCentralRole(environment, device) {
  const {clock, physics, advertisers} = environment;

  function endScan() {
    device.scan = null;
  }

  async function startScan({mode, onSighting, onError}) {
    endScan();
    const errorCode = getScanErrorCode(device);
    if (errorCode) {
      throw new RadioError(errorCode);
    }
    const startTimeMs = clock.getMonotonicTimeMs();
    device.scan = {mode, onSighting, onError, startTimeMs};
  }

  /** Ends the running scan through its `onError` if the device can no longer scan. */
  function checkScan() {
    const {scan} = device;
    const errorCode = getScanErrorCode(device);
    if (scan && errorCode) {
      endScan();
      scan.onError(new RadioError(errorCode));
    }
  }

  /** Like a real controller, waits until `timeoutMs` for a handle that no longer advertises. */
  function startAttempt(handle, timeoutMs, resolve, reject) {
    const peripheral = advertisers.get(handle);
    const timeoutTimer = clock.setTimeout(() => fail(), timeoutMs);
    let cancelProcess = null;
    const attempt = {
      central: device,
      peripheral,
      isReachable: () =>
        advertisers.has(handle) && isInRange(device, peripheral),
      fail,
      abandon: endAttempt,
    };

    function endAttempt() {
      clock.clearTimeout(timeoutTimer);
      cancelProcess?.();
      device.attempt = null;
    }

    function fail(errorCode = RadioErrorCode.CONNECT_FAILED) {
      if (device.attempt === attempt) {
        endAttempt();
        reject(new RadioError(errorCode));
      }
    }

    function completeAttempt(isConnected) {
      if (isConnected) {
        endAttempt();
        resolve(createLink(environment, device, peripheral));
      } else {
        fail();
      }
    }

    device.attempt = attempt;
    if (peripheral && isInRange(device, peripheral)) {
      cancelProcess = startProcess(
        clock,
        physics.connect(attempt),
        completeAttempt,
      );
    }
  }

  function connect(handle, timeoutMs) {
    const errorCode = getAdapterErrorCode(device);
    if (errorCode) {
      return createFailedAttempt(errorCode);
    }
    if (device.attempt) {
      device.violations.push(
        'connect() was called while another connect() was pending',
      );
      return createFailedAttempt(RadioErrorCode.CONNECT_FAILED);
    }
    const promise = new Promise((resolve, reject) =>
      startAttempt(handle, timeoutMs, resolve, reject),
    );
    const {attempt} = device;
    return {promise, cancel: () => attempt.fail()};
  }

  return {startScan, endScan, checkScan, connect};
}
