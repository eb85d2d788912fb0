import {normalizeEmailAddress} from './fields/emailAddress';
import {normalizeFreeText} from './fields/freeText';
import {normalizeHandle} from './fields/handle';
import {cleanPastedText} from './fields/pastedText';
import {normalizePhoneNumber} from './fields/phoneNumber';
import {INSTAGRAM, LINKEDIN, X} from './fields/socialNetworks';
import {validateInput} from './fields/validateInput';
import {normalizeWebsite} from './fields/website';
import {
  MAX_OTHER_FIELD_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_USERNAME_LENGTH,
} from './limits';
import {normalizeForParsing} from './text';

const PARSERS = new Map([
  ['instagram', text => normalizeHandle(INSTAGRAM, text)],
  ['linkedin', text => normalizeHandle(LINKEDIN, text)],
  ['whatsapp', normalizePhoneNumber],
  ['email', normalizeEmailAddress],
  ['x', text => normalizeHandle(X, text)],
  ['website', normalizeWebsite],
]);

export const FIELD_TYPES = [...PARSERS.keys(), 'other'];

function parseUsername(input) {
  const value = normalizeForParsing(input);
  // ASCII only, so that look-alike letters of another script cannot imitate a name.
  if (!/^\w*$/.test(value)) {
    return {error: 'invalid_character'};
  }
  if (value.length < MIN_USERNAME_LENGTH) {
    return {error: 'too_short'};
  }
  return value.length > MAX_USERNAME_LENGTH ? {error: 'too_long'} : {value};
}

function parseFieldValue(type, input) {
  if (type === 'other') {
    return normalizeFreeText(input, MAX_OTHER_FIELD_LENGTH);
  }
  if (!PARSERS.has(type)) {
    return {error: 'unknown_type'};
  }
  const text = cleanPastedText(input);
  return text === '' ? {error: 'empty'} : PARSERS.get(type)(text);
}

/** Returns `{value}` with the username in `input`, or `{error}` with the code of the cause. */
export function normalizeUsername(input) {
  return validateInput(input) ?? parseUsername(input);
}

/**
 * Returns `{value}` with the stored form of the typed, pasted or received `input`, or
 * `{error}` with the code of the cause. Never throws, and returns a `value` unchanged.
 */
export function normalizeFieldValue(type, input) {
  return validateInput(input) ?? parseFieldValue(type, input);
}
