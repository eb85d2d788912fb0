import {RadioError, RadioErrorCode} from '../../src/domain/radio';
import {isInRange} from './propagation';

function createFailure() {
  return new RadioError(RadioErrorCode.WIFI_DIRECT_FAILED);
}

/** Returns the `wifiDirect` part of the radio of `device`, and the operations that end its group. */
export function createWifiDirect(environment, device) {
  const {clock, model, groups, reportTraffic} = environment;
  // From `createGroup` or `joinGroup` until `leaveGroup`.
  let session = null;

  /** Returns a promise that `start(resolve, reject)` settles, or that rejects on leaving. */
  function startCall(start) {
    if (!session) {
      return Promise.reject(createFailure());
    }
    return new Promise((resolve, reject) => {
      session.rejections.push(reject);
      start(resolve, () => reject(createFailure()));
    });
  }

  /** After `delayMs`, resolves if `completeStep()` returns true and `step` is not set to fail. */
  function runStep(step, delayMs, completeStep) {
    return startCall((resolve, fail) => {
      const timer = clock.setTimeout(() => {
        if (device.failingWifiDirectStep !== step && completeStep()) {
          resolve();
        } else {
          fail();
        }
      }, delayMs);
      session.timers.push(timer);
    });
  }

  function isAvailable() {
    return device.isWifiDirectAvailable && !session;
  }

  function startSession(step, delayMs, completeStep) {
    if (!isAvailable()) {
      return Promise.reject(createFailure());
    }
    session = {group: null, receiveMessage: null, rejections: [], timers: []};
    return runStep(step, delayMs, completeStep);
  }

  function isGroupReachable(group) {
    return groups.has(group) && isInRange(device, group.owner);
  }

  /** Leaves the group without settling a promise of the process. */
  function abandonGroup() {
    session?.timers.forEach(timer => clock.clearTimeout(timer));
    if (session?.group?.owner === device) {
      groups.delete(session.group);
    }
    session = null;
  }

  function endGroup() {
    session?.rejections.forEach(reject => reject(createFailure()));
    abandonGroup();
  }

  const wifiDirect = {
    isAvailable: async () => isAvailable(),

    createGroup: ({networkName, passphrase}) =>
      startSession('create', model.groupCreationDelayMs, () => {
        session.group = {
          networkName,
          passphrase,
          owner: device,
          ownerSession: session,
        };
        groups.add(session.group);
        return true;
      }),

    joinGroup: ({networkName, passphrase}) =>
      startSession('join', model.groupJoinDelayMs, () => {
        session.group = [...groups].find(
          group =>
            group.networkName === networkName &&
            group.passphrase === passphrase &&
            isGroupReachable(group),
        );
        return Boolean(session.group);
      }),

    receive: maxByteCount =>
      startCall((resolve, fail) => {
        session.receiveMessage = bytes =>
          bytes.length <= maxByteCount ? resolve(bytes) : fail();
      }),

    send(bytes) {
      const copy = new Uint8Array(bytes);
      return runStep('send', model.groupTransferDelayMs, () => {
        const {group} = session;
        if (!isGroupReachable(group) || !group.ownerSession.receiveMessage) {
          return false;
        }
        reportTraffic(device, group.owner, 'wifi_direct', copy);
        group.ownerSession.receiveMessage(copy);
        group.ownerSession.receiveMessage = null;
        return true;
      });
    },

    leaveGroup: async () => endGroup(),
  };

  return {
    wifiDirect,
    endGroup,
    abandonGroup,
    isInGroup: () => session !== null,
  };
}
