import {encodeUtf8} from '../../src/domain/bytes';
import {buildCard, toWireCard} from '../../src/domain/card';
import {FIELD_TYPES, normalizeFieldValue} from '../../src/domain/fieldValue';
import {INTEREST_GROUPS} from '../../src/domain/interests';
import {
  MAX_CARD_BYTES,
  MAX_EMAIL_LENGTH,
  MAX_FIELD_COUNT,
  MAX_FIELD_INPUT_LENGTH,
  MAX_INTEREST_COUNT,
  MAX_OTHER_FIELD_LENGTH,
  MAX_THUMBNAIL_BYTES,
  MAX_USERNAME_LENGTH,
  MAX_WEBSITE_LENGTH,
} from '../../src/domain/limits';
import {FIELD_CASES, normalizeInput} from './fieldCases';

const INPUT_TYPES = ['username', ...FIELD_TYPES];
const FOUR_BYTE_LETTER = '\u{20bb7}';

/** For each type, the valid value that takes the most bytes in JSON. */
const LARGEST_VALUES = {
  instagram: 'a'.repeat(30),
  linkedin: FOUR_BYTE_LETTER.repeat(100),
  whatsapp: '+5491123456789',
  email: `${'a'.repeat(64)}@${'b'.repeat(63)}.${'c'.repeat(63)}.`.padEnd(
    MAX_EMAIL_LENGTH,
    'd',
  ),
  x: 'a'.repeat(15),
  website: 'https://example.com/'.padEnd(MAX_WEBSITE_LENGTH, 'a'),
  other: FOUR_BYTE_LETTER.repeat(MAX_OTHER_FIELD_LENGTH),
};

test.each(FIELD_CASES)(
  'normalizes the $type input $input to $expectedResult',
  ({type, input, expectedResult}) => {
    expect(normalizeInput(type, input)).toEqual(expectedResult);
  },
);

test.each(INPUT_TYPES)('refuses an oversized %s before parsing it', type => {
  const input = 'mira'.padEnd(MAX_FIELD_INPUT_LENGTH + 1);

  expect(normalizeInput(type, input)).toEqual({error: 'too_long'});
});

test.each(FIELD_TYPES)('refuses a blank %s', type => {
  expect(normalizeFieldValue(type, ' \u200b\n')).toEqual({error: 'empty'});
});

test.each([null, undefined, 447400123456, true, {length: 3}, [['mira']]])(
  'refuses the non-string value %j',
  input => {
    const errors = INPUT_TYPES.map(type => normalizeInput(type, input).error);

    expect(new Set(errors)).toEqual(new Set(['empty']));
  },
);

test.each(['telegram', 'constructor', '__proto__', null])(
  'refuses the unknown type %s',
  type => {
    expect(normalizeFieldValue(type, 'mira')).toEqual({error: 'unknown_type'});
  },
);

test.each([
  'arab',
  'arabext',
  'beng',
  'deva',
  'gujr',
  'khmr',
  'mathmono',
  'mymr',
  'tamldec',
  'thai',
  'tibt',
])(
  'reads a phone number in the digits of the numbering system %s',
  numberingSystem => {
    const digits = (491763520840).toLocaleString('en', {
      numberingSystem,
      useGrouping: false,
    });

    expect(normalizeFieldValue('whatsapp', `+${digits}`)).toEqual({
      value: '+491763520840',
    });
  },
);

describe.each(FIELD_TYPES)('the largest %s value', type => {
  const value = LARGEST_VALUES[type];

  test('is accepted', () => {
    expect(normalizeFieldValue(type, value)).toEqual({value});
  });

  test('is refused with one more character', () => {
    expect(
      normalizeFieldValue(type, value + Array.from(value).pop()),
    ).toHaveProperty('error');
  });

  test('keeps a full profile under the card limit', () => {
    const longestInterests = INTEREST_GROUPS.flatMap(group => group.interestIds)
      .sort((first, second) => second.length - first.length)
      .slice(0, MAX_INTEREST_COUNT);
    const card = buildCard({
      username: 'a'.repeat(MAX_USERNAME_LENGTH),
      interests: longestInterests,
      fields: Array(MAX_FIELD_COUNT).fill({type, value, visible: true}),
      photoThumb: Buffer.alloc(MAX_THUMBNAIL_BYTES).toString('base64'),
    });

    const json = JSON.stringify(toWireCard({...card, ephemeralId: 'a91f3c00'}));

    expect(encodeUtf8(json).length).toBeLessThan(MAX_CARD_BYTES);
  });
});
