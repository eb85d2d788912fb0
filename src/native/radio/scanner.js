import {MINUTE_MS} from '../../domain/limits';
import {RadioError, RadioErrorCode, ScanMode} from '../../domain/radio';
import {SERVICE_UUID, decodeEphemeralId} from './gatt';
import {createTaskQueue, ignoreError} from './promises';

/** Android allows five scan starts in 30 s. */
const ANDROID_START_SPACING_MS = 6500;
/** Android downgrades a scan that has run for 5 to 30 minutes, depending on the build. */
const ANDROID_RESTART_INTERVAL_MS = 4 * MINUTE_MS;
/** The value that iOS reports when it has no measurement. */
const UNAVAILABLE_RSSI = 127;

/**
 * The central's scan, on one native scan that is filtered by the service UUID: with the screen off,
 * an unfiltered scan reports nothing.
 */
export function createScanner({blePlx, client, clock, platform}) {
  const {BleErrorCode, ScanMode: AndroidScanMode} = blePlx;
  const androidScanModes = {
    [ScanMode.FOREGROUND]: AndroidScanMode.LowLatency,
    [ScanMode.BACKGROUND]: AndroidScanMode.Balanced,
  };
  const errorCodes = {
    [BleErrorCode.BluetoothPoweredOff]: RadioErrorCode.BLUETOOTH_OFF,
    [BleErrorCode.BluetoothUnauthorized]: RadioErrorCode.PERMISSION_DENIED,
    [BleErrorCode.LocationServicesDisabled]:
      RadioErrorCode.LOCATION_SERVICES_OFF,
  };

  // A second start without a stop leaks ble-plx's listener and the Android scan.
  const enqueue = createTaskQueue();
  let request = null;
  let scanningManager = null;
  let startTimer = null;
  let earliestStartMs = -Infinity;

  function handleResult(error, device) {
    if (error) {
      failScan(errorCodes[error.errorCode] ?? RadioErrorCode.SCAN_FAILED);
    } else if (device.rssi !== UNAVAILABLE_RSSI) {
      request?.onSighting({
        handle: device.id,
        ephemeralId: decodeEphemeralId(device),
        rssi: device.rssi,
      });
    }
  }

  /** Ends the scan and reports `errorCode` to its `onError`. */
  function failScan(errorCode) {
    const failedRequest = request;
    stopScan();
    failedRequest?.onError(new RadioError(errorCode));
  }

  async function stopNativeScan() {
    const manager = scanningManager;
    scanningManager = null;
    await manager?.stopDeviceScan().catch(ignoreError);
  }

  async function restartNativeScan(manager, startedRequest) {
    await stopNativeScan();
    if (request !== startedRequest) {
      return;
    }
    if (platform === 'android') {
      earliestStartMs = clock.getMonotonicTimeMs() + ANDROID_START_SPACING_MS;
      scheduleStart(manager, ANDROID_RESTART_INTERVAL_MS);
    }
    scanningManager = manager;
    // Without duplicates, iOS reports a peer once and the peer expires while still in range.
    const options = {
      scanMode: androidScanModes[request.mode],
      allowDuplicates: true,
    };
    await manager
      .startDeviceScan([SERVICE_UUID], options, handleResult)
      .catch(handleResult);
  }

  function scheduleStart(manager, delayMs) {
    clock.clearTimeout(startTimer);
    startTimer = clock.setTimeout(() => startWhenAllowed(manager), delayMs);
  }

  /** While a start is deferred, the running scan continues in its previous mode. */
  function startWhenAllowed(manager) {
    const startedRequest = request;
    return enqueue(async () => {
      if (request !== startedRequest) {
        return;
      }
      const delayMs = earliestStartMs - clock.getMonotonicTimeMs();
      if (delayMs > 0) {
        scheduleStart(manager, delayMs);
      } else {
        await restartNativeScan(manager, startedRequest);
      }
    });
  }

  async function startScan({mode, onSighting, onError}) {
    const newRequest = {mode, onSighting, onError};
    request = newRequest;
    clock.clearTimeout(startTimer);
    const manager = await client.getPoweredOnManager().catch(error => {
      if (request === newRequest) {
        request = null;
      }
      throw error;
    });
    if (request === newRequest) {
      await startWhenAllowed(manager);
    }
  }

  function stopScan() {
    request = null;
    clock.clearTimeout(startTimer);
    return enqueue(stopNativeScan);
  }

  return {startScan, stopScan, failScan};
}
