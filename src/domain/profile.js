import {normalizeFieldValue, normalizeUsername} from './fieldValue';
import {isKnownInterest} from './interests';
import {
  MAX_FIELD_COUNT,
  MAX_INTEREST_COUNT,
  MAX_PROFILE_NAME_LENGTH,
  MIN_INTEREST_COUNT,
} from './limits';
import {countCodePoints, normalizeLine} from './text';

/** Returns `{value}`, or `{error}` with 'empty', 'too_long' or 'duplicate'. */
export function normalizeProfileName(input, otherProfiles) {
  const value = normalizeLine(input);
  if (value === '') {
    return {error: 'empty'};
  }
  if (countCodePoints(value) > MAX_PROFILE_NAME_LENGTH) {
    return {error: 'too_long'};
  }
  const isDuplicate = otherProfiles.some(
    ({name}) => name.toLowerCase() === value.toLowerCase(),
  );
  return isDuplicate ? {error: 'duplicate'} : {value};
}

function normalizeInterests(interestIds) {
  const value = [...new Set(interestIds)].filter(isKnownInterest);
  if (value.length < MIN_INTEREST_COUNT) {
    return {error: 'too_few'};
  }
  return value.length > MAX_INTEREST_COUNT ? {error: 'too_many'} : {value};
}

function normalizeFields(fields) {
  if (fields.length > MAX_FIELD_COUNT) {
    return {error: 'too_many'};
  }
  const value = [];
  for (const field of fields) {
    const result = normalizeFieldValue(field.type, field.value);
    if (result.error) {
      return result;
    }
    value.push({
      ...field,
      value: result.value,
      visible: field.visible === true,
    });
  }
  return {value};
}

/**
 * Validates `draft`. Returns `{value}`, or `{errors}` with an error code for each invalid one of
 * `name`, `username`, `interests` and `fields`. A field is hidden unless `visible` is true.
 */
export function normalizeProfileDraft(draft, otherProfiles) {
  const results = {
    name: normalizeProfileName(draft.name, otherProfiles),
    username: normalizeUsername(draft.username),
    interests: normalizeInterests(draft.interests),
    fields: normalizeFields(draft.fields),
  };
  const value = {photoThumb: draft.photoThumb ?? null};
  const errors = {};
  for (const [key, result] of Object.entries(results)) {
    if (result.error) {
      errors[key] = result.error;
    } else {
      value[key] = result.value;
    }
  }
  return Object.keys(errors).length > 0 ? {errors} : {value};
}
