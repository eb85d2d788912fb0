// The radio of a sample person does less than a phone's, because 300 people who all exchanged
// cards with each other would need 45,000 connections on the page's one thread.

const IDLE_TIMEOUT_MS = 100;

/** Returns `radio` with a scan that runs only between `enableScan` and `disableScan`. */
export function gateScan(radio) {
  let scanOptions = null;

  return {
    gatedRadio: {
      ...radio,
      async startScan(options) {
        scanOptions = options;
      },
    },
    enableScan: () => radio.startScan(scanOptions),
    disableScan: () => radio.stopScan(),
  };
}

function closeWhenIdle(connection, clock) {
  let timer = null;
  let handleClose;

  function restartTimer() {
    clock.clearTimeout(timer);
    timer = clock.setTimeout(() => {
      connection.close();
      handleClose();
    }, IDLE_TIMEOUT_MS);
  }

  return {
    get mtu() {
      return connection.mtu;
    },
    open({onChunk, onClose}) {
      handleClose = onClose;
      return connection.open({
        onChunk(chunk) {
          clock.clearTimeout(timer);
          onChunk(chunk);
        },
        onClose() {
          clock.clearTimeout(timer);
          onClose();
        },
      });
    },
    async send(chunks) {
      clock.clearTimeout(timer);
      await connection.send(chunks);
      restartTimer();
    },
    close() {
      clock.clearTimeout(timer);
      connection.close();
    },
  };
}

/**
 * Returns `radio` with incoming connections that close when a sent message gets no prompt reply.
 * In a crowd, a phone otherwise waits a second on each link for relayed cards that never come.
 */
export function closeIdleConnections(radio, clock) {
  return {
    ...radio,
    startAdvertising: options =>
      radio.startAdvertising({
        ...options,
        onConnection: connection =>
          options.onConnection(closeWhenIdle(connection, clock)),
      }),
  };
}
