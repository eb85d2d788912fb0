import {countCodePoints, normalizeLine} from '../text';

/** Returns `{value}` with `input` as one line of at most `maxLength` code points, or `{error}`. */
export function normalizeFreeText(input, maxLength) {
  const value = normalizeLine(input);
  if (value === '') {
    return {error: 'empty'};
  }
  return countCodePoints(value) > maxLength ? {error: 'too_long'} : {value};
}
