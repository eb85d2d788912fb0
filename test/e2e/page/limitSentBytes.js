/** Returns `radio` with a peripheral role that silently drops each message above `getMaxByteCount()`. */
export function limitSentBytes(radio, getMaxByteCount) {
  function limitConnection(connection) {
    const {send} = connection;
    connection.send = async chunks => {
      const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
      if (byteCount <= getMaxByteCount()) {
        await send(chunks);
      }
    };
    return connection;
  }

  return {
    ...radio,
    startAdvertising: options =>
      radio.startAdvertising({
        ...options,
        onConnection: connection =>
          options.onConnection(limitConnection(connection)),
      }),
  };
}
