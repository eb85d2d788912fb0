import {formatFieldValue, getFieldUrl} from '../../src/domain/fieldLink';

test.each([
  ['instagram', 'mira.example', 'https://www.instagram.com/mira.example/'],
  ['linkedin', 'jörg-1a', 'https://www.linkedin.com/in/j%C3%B6rg-1a'],
  ['x', 'tovin_example', 'https://x.com/tovin_example'],
  ['whatsapp', '+447400123456', 'https://wa.me/447400123456'],
  ['email', 'mira@example.com', 'mailto:mira@example.com'],
  ['email', 'mira+a#b@example.com', 'mailto:mira%2Ba%23b@example.com'],
  ['website', 'http://example.com/a?b=1', 'http://example.com/a?b=1'],
])('builds the URL of the %s value %s', (type, value, expectedUrl) => {
  expect(getFieldUrl({type, value})).toBe(expectedUrl);
});

test('builds no URL for an `other` field that holds one', () => {
  expect(
    getFieldUrl({type: 'other', value: 'https://example.com/'}),
  ).toBeNull();
});

test.each([
  ['website', 'intent://example.com/#Intent;end'],
  ['instagram', '../direct'],
  ['email', 'mira@example.com?bcc=tovin@example.org'],
  ['telegram', 'mira'],
])('builds no URL for the invalid %s value %s', (type, value) => {
  expect(getFieldUrl({type, value})).toBeNull();
});

test.each([
  ['whatsapp', '+447400123456', '+44 7400 123456'],
  ['website', 'https://example.com/', 'example.com'],
  ['website', 'http://example.com/mira', 'http://example.com/mira'],
  ['website', 'https://xn--bcher-kva.example/', 'xn--bcher-kva.example'],
  ['instagram', 'mira.example', 'mira.example'],
])('shows the %s value %s as %s', (type, value, expectedText) => {
  expect(formatFieldValue({type, value})).toBe(expectedText);
});
