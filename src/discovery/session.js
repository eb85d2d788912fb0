import {RadioError, RadioErrorCode} from '../domain/radio';
import {MAX_REQUESTS_PER_CONNECTION} from '../protocol/limits';
import {MessageType} from '../protocol/messages';
import {assertValid} from '../protocol/protocolError';
import {createLink} from './link';
import {MIN_FAST_LINK_MTU} from './tuning';

/**
 * Runs the request and response rules of docs/protocol.md on one connection, in either role.
 *
 * - `identity` is this phone's identity when the session starts, and stays fixed.
 * - `target` is the sighting that this phone connected to, or null for an incoming connection.
 * - `responders[type](session, request)` resolves the messages that answer a request.
 * - `listeners[type](session, message)` receives the messages that belong to no request.
 * - `onHello(session)` runs when `session.remote` is known.
 *
 * After its last request, the caller awaits `waitUntilClosable()` and calls `finish()`.
 */
export function createSession(options) {
  const {connection, clock, identity, target, responders, listeners} = options;
  const link = createLink({
    connection,
    clock,
    onMessage: handleMessage,
    onClose: handleClose,
  });
  let pendingRequest = null;
  let receivedRequestCount = 0;
  let resolveRemoteDone;
  const remoteDone = new Promise(resolve => (resolveRemoteDone = resolve));

  const session = {
    identity,
    target,
    // The ID and `peerId` in the other side's HELLO. Only a verified summary proves them.
    remote: null,
    sentBuzzCount: 0,
    receivedBuzzCount: 0,
    isFinished: false,
    isClosed: false,
    isSlow: () => connection.mtu < MIN_FAST_LINK_MTU,
    sendUrgently: link.sendUrgently,
    extendDeadline: link.extendDeadline,
    close: link.close,
    closeAfterError: link.closeAfterError,
    start,
    sendRequest,
    finish,
    /** The central stays until the peripheral has sent DONE or the link has closed. */
    waitUntilClosable: () => (target ? remoteDone : Promise.resolve()),
  };

  function start() {
    // Urgent, because a buzz can be queued before the link opens and must not precede HELLO.
    link.sendUrgently({
      type: MessageType.HELLO,
      ephemeralId: identity.summary.ephemeralId,
      peerId: identity.keyPair.peerId,
    });
    link.open();
  }

  /**
   * Sends `request`, and calls `onItem(message)` for each message of the response, which may hold
   * `maxItemCount` messages of `itemType`. Resolves their count. Calls must not overlap.
   */
  function sendRequest(request, {itemType, maxItemCount, onItem = () => {}}) {
    if (session.isClosed) {
      return Promise.reject(new RadioError(RadioErrorCode.CONNECTION_CLOSED));
    }
    link.send(request);
    return new Promise((resolve, reject) => {
      pendingRequest = {
        itemType,
        maxItemCount,
        onItem,
        itemCount: 0,
        resolve,
        reject,
      };
    });
  }

  /** The central closes the link, because a peripheral cannot on every platform. */
  function finish() {
    session.isFinished = true;
    if (target) {
      link.close();
    } else {
      link.send({type: MessageType.DONE});
    }
  }

  async function respond(request) {
    const items = await responders[request.type](session, request);
    items.forEach(link.send);
    link.send({type: MessageType.END_OF_RESPONSE});
  }

  function handleResponseMessage(message) {
    const request = pendingRequest;
    assertValid(request !== null, 'Response has no request');
    if (message.type === MessageType.END_OF_RESPONSE) {
      pendingRequest = null;
      request.resolve(request.itemCount);
      return;
    }
    request.itemCount += 1;
    assertValid(message.type === request.itemType, 'Unexpected message type');
    assertValid(request.itemCount <= request.maxItemCount, 'Too many items');
    request.onItem(message);
  }

  function handleMessage(message) {
    const {type} = message;
    if (!session.remote) {
      assertValid(type === MessageType.HELLO, 'First message is not HELLO');
      session.remote = {
        ephemeralId: message.ephemeralId,
        peerId: message.peerId,
      };
      options.onHello(session);
    } else if (type === MessageType.DONE) {
      resolveRemoteDone();
    } else if (type in responders) {
      receivedRequestCount += 1;
      assertValid(
        receivedRequestCount <= MAX_REQUESTS_PER_CONNECTION,
        'Request count exceeds MAX_REQUESTS_PER_CONNECTION',
      );
      respond(message).catch(link.closeAfterError);
    } else if (type in listeners) {
      listeners[type](session, message);
    } else {
      handleResponseMessage(message);
    }
  }

  function handleClose() {
    session.isClosed = true;
    resolveRemoteDone();
    pendingRequest?.reject(new RadioError(RadioErrorCode.CONNECTION_CLOSED));
    options.onClose(session);
  }

  return session;
}
