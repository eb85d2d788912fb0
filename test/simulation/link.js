import {getChunkSize, RadioError, RadioErrorCode} from '../../src/domain/radio';
import {startProcess} from './process';

const INITIAL_MTU = 23;
// The physics re-evaluates contention, and the other direction gets a turn, after each segment.
const CHUNKS_PER_SEGMENT = 24;

/** One side of `link`. `connection` is its public part, as in `src/domain/radio.js`. */
function createEndpoint(link, device) {
  const undeliveredChunks = [];
  const pendingRejections = new Set();
  let listeners = null;
  let isSending = false;
  let isClosed = false;

  /** Returns a promise that `start(resolve)` resolves, and that rejects when this side closes. */
  function startCall(start) {
    return new Promise((resolve, reject) => {
      if (isClosed) {
        reject(new RadioError(RadioErrorCode.CONNECTION_CLOSED));
        return;
      }
      pendingRejections.add(reject);
      start(() => {
        pendingRejections.delete(reject);
        resolve();
      });
    });
  }

  function markClosed() {
    isClosed = true;
    device.endpoints.delete(endpoint);
    for (const reject of pendingRejections) {
      reject(new RadioError(RadioErrorCode.CONNECTION_CLOSED));
    }
    pendingRejections.clear();
  }

  function deliverChunks() {
    while (listeners && !isClosed && undeliveredChunks.length > 0) {
      listeners.onChunk(undeliveredChunks.shift());
    }
  }

  function findSendViolation(chunks) {
    const chunkSize = getChunkSize(link.mtu);
    if (!listeners) {
      return 'send() was called before open() resolved';
    }
    if (isSending) {
      return 'send() was called while another send() was pending';
    }
    if (chunks.some(chunk => chunk.length > chunkSize)) {
      return `send() received a chunk above ${chunkSize} bytes at MTU ${link.mtu}`;
    }
    return null;
  }

  const connection = {
    mtu: INITIAL_MTU,

    open: nextListeners =>
      startCall(resolve =>
        link.subscribe(endpoint, () => {
          connection.mtu = link.mtu;
          listeners = nextListeners;
          resolve();
          deliverChunks();
        }),
      ),

    send(chunks) {
      const violation = !isClosed && findSendViolation(chunks);
      if (violation) {
        device.violations.push(violation);
        return Promise.reject(new RadioError(RadioErrorCode.CONNECTION_CLOSED));
      }
      isSending = true;
      return startCall(resolve =>
        link.transmit(endpoint, chunks, () => {
          isSending = false;
          resolve();
        }),
      );
    },

    close() {
      markClosed();
      link.end();
    },
  };

  const endpoint = {
    device,
    connection,

    receiveChunks(chunks) {
      undeliveredChunks.push(...chunks);
      deliverChunks();
    },

    reportClose() {
      if (!isClosed) {
        markClosed();
        listeners?.onClose();
      }
    },

    /** Closes this side without running a callback or settling a promise of its process. */
    abandon() {
      pendingRejections.clear();
      connection.close();
    },
  };
  device.endpoints.add(endpoint);
  return endpoint;
}

/**
 * Links two devices and returns the central's connection. The link carries one segment at a time,
 * so both directions share its capacity.
 */
export function createLink(environment, central, peripheral) {
  const {clock, physics, reportTraffic} = environment;
  const mtu = Math.min(central.mtu, peripheral.mtu);
  const link = {central, peripheral, mtu, subscribe, transmit, end};
  const centralEndpoint = createEndpoint(link, central);
  const messages = [];
  let peripheralEndpoint = null;
  let cancelOperation = null;
  let isEnded = false;
  central.links.add(link);
  peripheral.links.add(link);

  function startOperation(steps, onSuccess) {
    cancelOperation = startProcess(clock, steps, isSuccessful => {
      cancelOperation = null;
      if (isSuccessful) {
        onSuccess();
      } else {
        end();
      }
    });
  }

  function subscribe(endpoint, onSubscribed) {
    if (endpoint === peripheralEndpoint) {
      onSubscribed();
    } else if (!isEnded) {
      startOperation(physics.setUpLink(link), () => {
        onSubscribed();
        peripheralEndpoint = createEndpoint(link, peripheral);
        peripheral.onConnection(peripheralEndpoint.connection);
      });
    }
  }

  function deliverSegment(message, segment) {
    const {sender} = message;
    const receiver =
      sender === centralEndpoint ? peripheralEndpoint : centralEndpoint;
    for (const bytes of segment) {
      reportTraffic(sender.device, receiver.device, 'gatt', bytes);
    }
    if (message.chunks.length > 0) {
      messages.push(message);
    } else {
      message.onSent();
    }
    receiver.receiveChunks(segment);
  }

  function transmitNextSegment() {
    if (isEnded || cancelOperation || messages.length === 0) {
      return;
    }
    const message = messages.shift();
    const segment = message.chunks.splice(0, CHUNKS_PER_SEGMENT);
    startOperation(physics.transferSegment(link, segment), () => {
      deliverSegment(message, segment);
      transmitNextSegment();
    });
  }

  function transmit(sender, chunks, onSent) {
    if (chunks.length === 0) {
      onSent();
      return;
    }
    const copies = chunks.map(chunk => new Uint8Array(chunk));
    messages.push({sender, chunks: copies, onSent});
    transmitNextSegment();
  }

  function end() {
    if (isEnded) {
      return;
    }
    isEnded = true;
    cancelOperation?.();
    central.links.delete(link);
    peripheral.links.delete(link);
    physics.handleLinkClose(link);
    clock.setTimeout(() => {
      centralEndpoint.reportClose();
      peripheralEndpoint?.reportClose();
    }, physics.closeNotificationDelayMs);
  }

  return centralEndpoint.connection;
}
