import fc from 'fast-check';
import {getFieldUrl} from '../../src/domain/fieldLink';
import {FIELD_CASES, normalizeInput} from './fieldCases';

const PARAMETERS = {seed: 20270110, numRuns: 1000};
const LINK_CASES = FIELD_CASES.filter(
  ({type, expectedResult}) =>
    expectedResult.value && type !== 'username' && type !== 'other',
);

const fragment = fc.oneof(
  fc.constantFrom(
    ...'./\\@#?&%:;,+-_ "\'()<>0İß\u0301\u200d\ud83d',
    '%2e',
    '%2F',
    '%25',
    '/..',
    '//',
    'https://',
    'xn--',
  ),
  fc.string({unit: 'binary', maxLength: 2}),
);
const edit = fc.record({
  position: fc.nat(),
  deleteCount: fc.nat(2),
  insertion: fragment,
});

function applyEdit(text, {position, deleteCount, insertion}) {
  const index = position % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

/** Random strings are almost never valid, so the inputs are known cases with a few edits. */
const editedCase = fc
  .tuple(fc.constantFrom(...FIELD_CASES), fc.array(edit, {maxLength: 3}))
  .map(([{type, input}, edits]) => ({
    type,
    input: edits.reduce(applyEdit, input),
  }));

const acceptedField = editedCase
  .map(({type, input}) => ({
    type,
    input,
    value: normalizeInput(type, input).value,
  }))
  .filter(field => field.value !== undefined);

function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), PARAMETERS);
}

test('returns either a value or an error for any input', () => {
  assertProperty(editedCase, ({type, input}) => {
    expect(Object.keys(normalizeInput(type, input)).join()).toMatch(
      /^(value|error)$/,
    );
  });
});

test('returns an accepted value unchanged', () => {
  assertProperty(acceptedField, ({type, value}) => {
    expect(normalizeInput(type, value)).toEqual({value});
  });
});

test('accepts no value with a control character, direction mark or lone surrogate', () => {
  assertProperty(acceptedField, ({value}) => {
    expect(
      value.isWellFormed() && !/\p{Cc}|\p{Bidi_Control}/u.test(value),
    ).toBe(true);
  });
});

test('builds only http, https and mailto URLs from any value', () => {
  assertProperty(editedCase, ({type, input}) => {
    const url = getFieldUrl({type, value: input});

    expect(url === null || /^(https?:\/\/|mailto:)[!-~]+$/.test(url)).toBe(
      true,
    );
  });
});

test('reads the URL of an accepted value back as that value', () => {
  const linkField = acceptedField.filter(field => getFieldUrl(field) !== null);

  assertProperty(linkField, ({type, value}) => {
    expect(normalizeInput(type, getFieldUrl({type, value}))).toEqual({value});
  });
});

test('ignores an invisible character at any index of a link', () => {
  const invisibleCharacter = fc.constantFrom(
    ...'\u00ad\u061c\u200b\u200e\u200f\u202a\u202e\u2060\u2066\ufeff',
  );

  assertProperty(
    fc.constantFrom(...LINK_CASES),
    fc.nat(),
    invisibleCharacter,
    ({type, input, expectedResult}, position, character) => {
      const characters = Array.from(input);
      characters.splice(position % (characters.length + 1), 0, character);

      expect(normalizeInput(type, characters.join(''))).toEqual(expectedResult);
    },
  );
});
