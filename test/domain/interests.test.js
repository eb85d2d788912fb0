import {
  getSharedInterests,
  INTEREST_GROUPS,
  isKnownInterest,
} from '../../src/domain/interests';

test('lists each interest in one group only', () => {
  const ids = INTEREST_GROUPS.flatMap(group => group.interestIds);

  expect(new Set(ids).size).toBe(ids.length);
});

test('knows a listed interest', () => {
  expect(isKnownInterest('jazz')).toBe(true);
});

test.each(['Jazz', 'constructor', null])('does not know %s', id => {
  expect(isKnownInterest(id)).toBe(false);
});

test('returns shared interests in the order of the first list', () => {
  expect(
    getSharedInterests(['jazz', 'film', 'coffee'], ['coffee', 'jazz']),
  ).toEqual(['jazz', 'coffee']);
});
