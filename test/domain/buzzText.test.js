import {normalizeBuzzText} from '../../src/domain/buzzText';

test('accepts 60 code points of two UTF-16 units each', () => {
  expect(normalizeBuzzText('🌞'.repeat(60))).toEqual({value: '🌞'.repeat(60)});
});

test('refuses 61 code points', () => {
  expect(normalizeBuzzText('a'.repeat(61))).toEqual({error: 'too_long'});
});

test('returns one line without direction overrides', () => {
  expect(normalizeBuzzText(' Hi\nfrom \u202erow 3! ')).toEqual({
    value: 'Hi from row 3!',
  });
});

test.each([' \u200b', null, 7])('refuses %j as empty', input => {
  expect(normalizeBuzzText(input)).toEqual({error: 'empty'});
});
