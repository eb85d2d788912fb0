import {RadioError} from '../domain/radio';
import {ProtocolError} from '../protocol/protocolError';

/** Rethrows `error` unless a peer or the radio caused it, so that a defect is never hidden. */
export function ignoreExpectedError(error) {
  if (!(error instanceof RadioError || error instanceof ProtocolError)) {
    throw error;
  }
}
