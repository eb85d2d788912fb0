import fc from 'fast-check';
import {encodeUtf8} from '../../src/domain/bytes';
import {toWireCard} from '../../src/domain/card';
import {normalizeFieldValue} from '../../src/domain/fieldValue';
import {INTEREST_GROUPS} from '../../src/domain/interests';
import {
  MAX_CARD_BYTES,
  MAX_FIELD_COUNT,
  MAX_INTEREST_COUNT,
} from '../../src/domain/limits';
import {decodeCard, encodeCard} from '../../src/protocol/cardPayload';
import {ProtocolError} from '../../src/protocol/protocolError';
import {buildTestCard} from './fixtures';

const INTEREST_IDS = INTEREST_GROUPS.flatMap(group => group.interestIds);
const VALID_FIELD = {t: 'instagram', v: 'sunny.dev'};

function decodeWireCard(overrides) {
  const card = buildTestCard('sunny_dev', {ephemeralId: 'a91f3c00'});
  return decodeCard(
    encodeUtf8(JSON.stringify({...toWireCard(card), ...overrides})),
  );
}

function createFieldArbitrary(type, inputArbitrary) {
  return inputArbitrary
    .map(input => ({type, value: normalizeFieldValue(type, input).value}))
    .filter(field => field.value !== undefined);
}

test('any valid card round-trips', () => {
  const cardArbitrary = fc.record({
    ephemeralId: fc.stringMatching(/^[0-9a-f]{8}$/),
    username: fc.stringMatching(/^\w{3,20}$/),
    interests: fc.shuffledSubarray(INTEREST_IDS, {
      maxLength: MAX_INTEREST_COUNT,
    }),
    fields: fc.array(
      fc.oneof(
        createFieldArbitrary('other', fc.string({unit: 'binary'})),
        createFieldArbitrary('email', fc.emailAddress()),
        createFieldArbitrary('website', fc.webUrl()),
      ),
      {maxLength: MAX_FIELD_COUNT},
    ),
    thumb: fc.option(fc.base64String({minLength: 4})),
  });

  fc.assert(
    fc.property(cardArbitrary, card => {
      expect(decodeCard(encodeCard(card))).toEqual(card);
    }),
    {seed: 1, numRuns: 50},
  );
});

test.each([
  ['an unknown version', {v: 2}],
  ['a username that is too short', {u: 'ab'}],
  ['a username with markup', {u: '<b>sunny</b>'}],
  ['a username that is not text', {u: 7}],
  ['interests that are not a list', {i: 'jazz'}],
  ['no field list', {f: undefined}],
  ['a size above the limit', {padding: 'x'.repeat(MAX_CARD_BYTES)}],
])('a card with %s is rejected', (_, overrides) => {
  expect(() => decodeWireCard(overrides)).toThrow(ProtocolError);
});

test.each(['', '{"v":1', 'null', '[]'])(
  'the payload "%s" is rejected',
  text => {
    expect(() => decodeCard(encodeUtf8(text))).toThrow(ProtocolError);
  },
);

test.each([
  ['an unknown type', {t: 'fax', v: '12345'}],
  ['a type from the object prototype', {t: 'constructor', v: 'x'}],
  ['an invalid value', {t: 'email', v: 'not an address'}],
  ['a link with another scheme', {t: 'website', v: 'file:///etc/hosts'}],
  ['a value that is not text', {t: 'other', v: {}}],
  ['no structure', null],
])('a field with %s is dropped, and the others stay', (_, field) => {
  const card = decodeWireCard({f: [field, VALID_FIELD]});

  expect(card.fields).toEqual([{type: 'instagram', value: 'sunny.dev'}]);
});

test('fields beyond the limit are dropped', () => {
  const card = decodeWireCard({
    f: Array(MAX_FIELD_COUNT + 1).fill(VALID_FIELD),
  });

  expect(card.fields).toHaveLength(MAX_FIELD_COUNT);
});

test('unknown and repeated interests are ignored', () => {
  const card = decodeWireCard({
    i: ['jazz', 'jazz', 'teleporting', 4, '__proto__'],
  });

  expect(card.interests).toEqual(['jazz']);
});

test('interests beyond the limit are dropped', () => {
  expect(decodeWireCard({i: INTEREST_IDS}).interests).toHaveLength(
    MAX_INTEREST_COUNT,
  );
});

test('unknown keys are ignored', () => {
  expect(decodeWireCard({isPro: true})).toEqual(decodeWireCard({}));
});

test('direction overrides and control characters are removed from a value', () => {
  const card = decodeWireCard({f: [{t: 'other', v: '\u202eRow\u0000 3'}]});

  expect(card.fields).toEqual([{type: 'other', value: 'Row 3'}]);
});

test('SQL and URL syntax stays plain text', () => {
  const value = "'); DROP TABLE contacts; -- tel://1";

  const card = decodeWireCard({f: [{t: 'other', v: value}]});

  expect(card.fields).toEqual([{type: 'other', value}]);
});
