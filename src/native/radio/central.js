import {RadioError, RadioErrorCode} from '../../domain/radio';
import {createLink} from './connection';
import {
  CARD_CHARACTERISTIC_UUID,
  CLOSE_MARKER,
  SERVICE_UUID,
  START_MARKER,
  WRITE_CHARACTERISTIC_UUID,
} from './gatt';
import {
  createCancellationScope,
  createTaskQueue,
  ignoreError,
} from './promises';

/** The largest attribute value, 512 bytes, plus the 3-byte header. */
const REQUESTED_MTU = 515;
/** A write with response after this many chunks keeps the stack's buffer from overflowing. */
const ACKNOWLEDGEMENT_INTERVAL = 8;

/** Outgoing connections through ble-plx. */
export function createCentral({blePlx, client, clock}) {
  // ble-plx updates its attribute tables on Android without a lock.
  const enqueueDiscovery = createTaskQueue();
  const linksByHandle = new Map();
  // ble-plx identifies a link by handle alone, so a late disconnect would end the next link.
  const teardownsByHandle = new Map();
  let cancelPendingConnect = null;

  function trackTeardown(handle, teardown) {
    const combined = Promise.all([teardownsByHandle.get(handle), teardown]);
    teardownsByHandle.set(handle, combined);
    combined.then(() => {
      if (teardownsByHandle.get(handle) === combined) {
        teardownsByHandle.delete(handle);
      }
    });
  }

  function disconnect(manager, handle) {
    return manager.cancelDeviceConnection(handle).catch(ignoreError);
  }

  function write(manager, handle, {value, hasResponse}) {
    const target = [handle, SERVICE_UUID, WRITE_CHARACTERISTIC_UUID];
    return hasResponse
      ? manager.writeCharacteristicWithResponseForDevice(...target, value)
      : manager.writeCharacteristicWithoutResponseForDevice(...target, value);
  }

  /** Resolves the MTU. iOS negotiates it by itself, and reports it reliably only after discovery. */
  async function discoverService(manager, handle, scope) {
    // As options of `connectToDevice`, a refusal of either request would fail the connect.
    await scope.run(() =>
      manager
        .requestConnectionPriorityForDevice(
          handle,
          blePlx.ConnectionPriority.High,
        )
        .catch(ignoreError),
    );
    await scope.run(() =>
      manager.requestMTUForDevice(handle, REQUESTED_MTU).catch(ignoreError),
    );
    const device = await enqueueDiscovery(() =>
      scope.run(() =>
        manager.discoverAllServicesAndCharacteristicsForDevice(handle),
      ),
    );
    return device.mtu;
  }

  function createCentralLink(manager, handle) {
    const subscriptions = [];

    function handleNotification(error, characteristic) {
      if (error || characteristic.value === CLOSE_MARKER) {
        link.abort();
      } else if (characteristic.value) {
        link.receive(characteristic.value);
      }
    }

    function subscribeAndStart() {
      subscriptions.push(
        manager.monitorCharacteristicForDevice(
          handle,
          SERVICE_UUID,
          CARD_CHARACTERISTIC_UUID,
          handleNotification,
        ),
      );
      // ble-plx does not report when the subscription is active. Requests are answered in order,
      // so the response to this write does.
      return write(manager, handle, {value: START_MARKER, hasResponse: true});
    }

    const link = createLink({
      async establish(scope) {
        const mtu = await discoverService(manager, handle, scope);
        await scope.run(subscribeAndStart);
        return mtu;
      },
      transmit: (value, {index, isLast}) =>
        write(manager, handle, {
          value,
          hasResponse: isLast || (index + 1) % ACKNOWLEDGEMENT_INTERVAL === 0,
        }),
      release() {
        linksByHandle.delete(handle);
        subscriptions.forEach(subscription => subscription.remove());
        trackTeardown(handle, disconnect(manager, handle));
      },
    });
    subscriptions.push(manager.onDeviceDisconnected(handle, link.abort));
    linksByHandle.set(handle, link);
    return link;
  }

  async function cancelNativeConnect({manager, promise}, handle) {
    await disconnect(manager, handle);
    // On Android, `connectToDevice` makes another native call first, and a cancellation that
    // arrives during that call finds nothing to cancel.
    await disconnect(manager, handle);
    await promise.then(() => disconnect(manager, handle), ignoreError);
  }

  function connect(handle, timeoutMs) {
    // The platforms keep one link per handle, and Android queues connects behind each other.
    if (cancelPendingConnect || linksByHandle.has(handle)) {
      const error = new RadioError(RadioErrorCode.CONNECT_FAILED);
      return {promise: Promise.reject(error), cancel() {}};
    }
    const scope = createCancellationScope(RadioErrorCode.CONNECT_FAILED);
    const timer = clock.setTimeout(cancel, timeoutMs);
    let nativeConnect = null;
    cancelPendingConnect = cancel;

    function finish() {
      cancelPendingConnect = null;
      clock.clearTimeout(timer);
    }

    function cancel() {
      if (cancelPendingConnect !== cancel) {
        return;
      }
      finish();
      scope.cancel();
      if (nativeConnect) {
        trackTeardown(handle, cancelNativeConnect(nativeConnect, handle));
      }
    }

    async function establishLink() {
      const manager = await client.getPoweredOnManager();
      await scope.run(() => teardownsByHandle.get(handle));
      await scope.run(() => {
        // The native timeout also runs while JavaScript is suspended.
        const promise = manager.connectToDevice(handle, {timeout: timeoutMs});
        nativeConnect = {manager, promise};
        return promise;
      });
      return scope.run(() => {
        finish();
        return createCentralLink(manager, handle).connection;
      });
    }

    const promise = establishLink().catch(error => {
      cancel();
      throw error;
    });
    return {promise, cancel};
  }

  /** Cancels the pending connect and ends every connection. */
  function abortConnections() {
    cancelPendingConnect?.();
    [...linksByHandle.values()].forEach(link => link.abort());
    // A destroyed or powered-off manager may never answer a disconnect.
    teardownsByHandle.clear();
  }

  return {connect, abortConnections};
}
