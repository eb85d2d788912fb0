import {
  normalizeFieldValue,
  normalizeUsername,
} from '../../src/domain/fieldValue';
import fieldInputs from './fixtures/fieldInputs.json';

/** Inputs as people type and paste them. Jest and `npm run test:hermes` both run them. */
export const FIELD_CASES = fieldInputs.map(
  ({type, input, expected, reason}) => ({
    type,
    input,
    expectedResult: reason ? {error: reason} : {value: expected},
  }),
);

/** `type` is a field type or `username`. */
export function normalizeInput(type, input) {
  return type === 'username'
    ? normalizeUsername(input)
    : normalizeFieldValue(type, input);
}
