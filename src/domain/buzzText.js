import {normalizeFreeText} from './fields/freeText';
import {validateInput} from './fields/validateInput';
import {MAX_BUZZ_LENGTH} from './limits';

/**
 * Returns `{value}` with the text of a sent or received buzz as one line, or
 * `{error: 'empty' | 'too_long'}`.
 */
export function normalizeBuzzText(input) {
  return validateInput(input) ?? normalizeFreeText(input, MAX_BUZZ_LENGTH);
}
