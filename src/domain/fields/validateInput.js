import {MAX_FIELD_INPUT_LENGTH} from '../limits';

/**
 * Returns `{error}` if `input` is not a string or is too long to parse in bounded
 * time, else null. Peers can send any JSON value in place of a string.
 */
export function validateInput(input) {
  if (typeof input !== 'string') {
    return {error: 'empty'};
  }
  return input.length > MAX_FIELD_INPUT_LENGTH ? {error: 'too_long'} : null;
}
