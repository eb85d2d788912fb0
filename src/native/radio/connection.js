import {decodeBase64, encodeBase64} from '../../domain/bytes';
import {RadioErrorCode} from '../../domain/radio';
import {createCancellationScope} from './promises';

/** Bounds the memory that a peer can fill before `open` completes. */
export const MAX_BUFFERED_CHUNK_COUNT = 1024;

/**
 * The part of a `Radio` connection that both roles share. The role supplies:
 * - `establish(scope)`, which resolves the MTU;
 * - `transmit(base64Value, {index, isLast})`, which resolves when the next chunk may follow;
 * - `release()`, which runs once when the connection ends for any reason.
 *
 * Returns the public `connection`, `receive(base64Value)`, and `abort()`, which ends the connection
 * on behalf of the remote side or the platform.
 */
export function createLink({establish, transmit, release}) {
  const scope = createCancellationScope(RadioErrorCode.CONNECTION_CLOSED);
  const bufferedValues = [];
  let handlers = null;
  let isOpen = false;

  function close() {
    if (!scope.isCancelled()) {
      scope.cancel();
      bufferedValues.length = 0;
      release();
    }
  }

  function abort() {
    const shouldReport = isOpen && !scope.isCancelled();
    close();
    if (shouldReport) {
      handlers.onClose();
    }
  }

  function receive(value) {
    if (scope.isCancelled()) {
      return;
    }
    if (isOpen) {
      handlers.onChunk(decodeBase64(value));
    } else if (bufferedValues.length < MAX_BUFFERED_CHUNK_COUNT) {
      bufferedValues.push(value);
    } else {
      abort();
    }
  }

  /** A failed step leaves the byte stream in an unknown state, so it ends the connection. */
  async function runStep(step) {
    try {
      return await scope.run(step);
    } catch (error) {
      abort();
      throw error;
    }
  }

  async function open(openHandlers) {
    handlers = openHandlers;
    connection.mtu = await runStep(() => establish(scope));
    isOpen = true;
    bufferedValues.splice(0).forEach(receive);
  }

  async function send(chunks) {
    for (const [index, chunk] of chunks.entries()) {
      const isLast = index === chunks.length - 1;
      await runStep(() => transmit(encodeBase64(chunk), {index, isLast}));
    }
  }

  const connection = {mtu: null, open, send, close};
  return {connection, receive, abort};
}
