/** Reports invalid bytes from a peer. The message never holds a received value. */
export class ProtocolError extends Error {
  constructor(message) {
    super(message);
    this.name = 'ProtocolError';
  }
}

/** Throws a `ProtocolError` with `message` unless `condition` holds. */
export function assertValid(condition, message) {
  if (!condition) {
    throw new ProtocolError(message);
  }
}

/** Returns the result of `decode()`, or null if it throws a `ProtocolError`. */
export function decodeOrNull(decode) {
  try {
    return decode();
  } catch (error) {
    if (error instanceof ProtocolError) {
      return null;
    }
    throw error;
  }
}
