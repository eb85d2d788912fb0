import assert from 'node:assert/strict';
import {normalizeBuzzText} from '../../src/domain/buzzText';
import {getFieldUrl} from '../../src/domain/fieldLink';
import {
  normalizeFieldValue,
  normalizeUsername,
} from '../../src/domain/fieldValue';
import {isKnownInterest} from '../../src/domain/interests';
import {MAX_FIELD_COUNT, MAX_INTEREST_COUNT} from '../../src/domain/limits';

/** An accepted card is one that the user could have saved, and its links open only known schemes. */
export function assertValidCard({username, interests, fields}) {
  assert.equal(normalizeUsername(username).value, username);
  assert.ok(interests.length <= MAX_INTEREST_COUNT, 'Too many interests');
  assert.ok(interests.every(isKnownInterest), 'Unknown interest');
  assert.ok(fields.length <= MAX_FIELD_COUNT, 'Too many fields');
  for (const field of fields) {
    assert.deepEqual(normalizeFieldValue(field.type, field.value), {
      value: field.value,
    });
    assert.match(getFieldUrl(field) ?? 'https:', /^(https?|mailto):/);
  }
}

export function assertValidBuzzText(text) {
  assert.deepEqual(normalizeBuzzText(text), {value: text});
}

export function assertUnaltered(bytes, originalBytes) {
  assert.ok(
    Buffer.from(bytes).equals(originalBytes),
    'Altered bytes were accepted as authentic',
  );
}
