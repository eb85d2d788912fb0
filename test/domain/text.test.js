import fc from 'fast-check';
import {
  countCodePoints,
  foldForSearch,
  normalizeLine,
} from '../../src/domain/text';

test('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🌞')).toBe(2);
});

describe('normalizeLine', () => {
  test.each([
    ['joins lines with one space', ' a\r\n\tb\u2028c ', 'a b c'],
    ['replaces control characters', 'a\u0000b\u009bc', 'a b c'],
    ['removes direction overrides', 'photo\u202egpj.exe\u2066', 'photogpj.exe'],
    ['removes lone surrogates', 'a\udc00b\ud83d', 'ab'],
    ['returns an empty string for invisible text', '\u200d \u3164\ufe0f', ''],
  ])('%s', (title, text, expectedLine) => {
    expect(normalizeLine(text)).toBe(expectedLine);
  });

  test.each([
    ['a joined emoji', '👩\u200d💻'],
    ['an emoji variation', '❤\ufe0f'],
    ['a tag flag', '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'],
    ['a Persian non-joiner', 'می\u200cروم'],
    ['full-width letters', 'Ｍｉｒａ'],
  ])('keeps %s', (title, text) => {
    expect(normalizeLine(text)).toBe(text);
  });

  test('returns a normalized line unchanged', () => {
    const unit = fc.constantFrom(
      ...'a \n\u0085\u00a0\u200b\u200d\ufeff\u202e',
      '\udb40',
      '\udc01',
      '🌞',
    );

    fc.assert(
      fc.property(fc.string({unit}), text => {
        const line = normalizeLine(text);

        expect(normalizeLine(line)).toBe(line);
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('foldForSearch', () => {
  test.each([
    ['MIRA', 'mira'],
    ['Ｍｉｒａ', 'mira'],
    ['mi\u200bra', 'mira'],
    ['Café', 'cafe'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'ıstanbul'],
    ['ΟΔΌΣ', 'οδοσ'],
    ['مُحَمَّد', 'محمد'],
    ['O’Quill', "o'quill"],
  ])('matches %s with %s', (text, query) => {
    expect(foldForSearch(text)).toBe(foldForSearch(query));
  });

  test('keeps Devanagari vowel signs, which distinguish words', () => {
    expect(foldForSearch('मीरा')).not.toBe(foldForSearch('मेरा'));
  });
});
