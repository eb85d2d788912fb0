import {concatBytes} from '@noble/hashes/utils.js';
import {
  createFrameDecoder,
  encodeFrame,
  splitIntoChunks,
} from '../protocol/framing';
import {ignoreExpectedError} from './expectedErrors';
import {
  LINK_IDLE_TIMEOUT_MS,
  LINK_LIFETIME_MS,
  SEND_BATCH_BYTES,
} from './tuning';

/**
 * Carries messages over a radio `connection`. It closes on invalid input, on a radio error, after
 * `LINK_IDLE_TIMEOUT_MS` without progress and after `LINK_LIFETIME_MS`. `onClose()` runs once.
 */
export function createLink({connection, clock, onMessage, onClose}) {
  const urgentFrames = [];
  const ordinaryFrames = [];
  let activeUntil = clock.getMonotonicTimeMs();
  let expiresAt = activeUntil + LINK_LIFETIME_MS;
  let deadlineTimer = null;
  let isOpen = false;
  let isSending = false;
  let isClosed = false;

  const decodeChunk = createFrameDecoder(message => {
    if (!isClosed) {
      onMessage(message);
    }
  });

  function close() {
    if (!isClosed) {
      isClosed = true;
      clock.clearTimeout(deadlineTimer);
      connection.close();
      onClose();
    }
  }

  function closeAfterError(error) {
    close();
    ignoreExpectedError(error);
  }

  function recordProgress() {
    activeUntil = Math.max(activeUntil, clock.getMonotonicTimeMs());
  }

  function checkDeadline() {
    if (isSending) {
      recordProgress();
    }
    const deadline = Math.min(activeUntil + LINK_IDLE_TIMEOUT_MS, expiresAt);
    const remainingMs = deadline - clock.getMonotonicTimeMs();
    if (remainingMs > 0) {
      deadlineTimer = clock.setTimeout(checkDeadline, Math.ceil(remainingMs));
    } else {
      close();
    }
  }

  function handleChunk(chunk) {
    try {
      if (!isClosed) {
        recordProgress();
        decodeChunk(chunk);
      }
    } catch (error) {
      closeAfterError(error);
    }
  }

  function hasQueuedFrame() {
    return urgentFrames.length + ordinaryFrames.length > 0;
  }

  function takeBatch() {
    const frames = [];
    let byteCount = 0;
    while (hasQueuedFrame() && byteCount < SEND_BATCH_BYTES) {
      const frame = urgentFrames.shift() ?? ordinaryFrames.shift();
      byteCount += frame.length;
      frames.push(frame);
    }
    return concatBytes(...frames);
  }

  async function sendBatches() {
    isSending = true;
    // Messages that are queued in the same task share chunks.
    await Promise.resolve();
    while (hasQueuedFrame() && !isClosed) {
      await connection.send(splitIntoChunks(takeBatch(), connection.mtu));
      recordProgress();
    }
    isSending = false;
  }

  function startSending() {
    if (isOpen && !isSending) {
      sendBatches().catch(closeAfterError);
    }
  }

  return {
    close,
    closeAfterError,

    open() {
      checkDeadline();
      connection.open({onChunk: handleChunk, onClose: close}).then(() => {
        isOpen = true;
        recordProgress();
        startSending();
      }, closeAfterError);
    },

    send(message) {
      ordinaryFrames.push(encodeFrame(message));
      startSending();
    },

    /** Sends `message` after earlier urgent messages, and before the other queued messages. */
    sendUrgently(message) {
      urgentFrames.push(encodeFrame(message));
      startSending();
    },

    /** Keeps the link open for `durationMs` without traffic, and adds that to its lifetime. */
    extendDeadline(durationMs) {
      activeUntil = clock.getMonotonicTimeMs() + durationMs;
      expiresAt += durationMs;
    },
  };
}
