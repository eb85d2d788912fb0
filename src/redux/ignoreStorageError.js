import {StorageError} from '../database/StorageError';

/** Rejection handler for a write that nobody waits for and that is retried or dispensable. */
export function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) {
    throw error;
  }
}
