import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {i18n} from '../../src/assets/i18n';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const COMMENT_PATTERN = /\/\*\*[^]*?\*\/|^\s*\/\/.*/gm;
const VARIANT_SUFFIX_PATTERN = /_(one|other|ios|required)$/;

function listKeys(resource, prefix = '') {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name.replace(VARIANT_SUFFIX_PATTERN, '')]
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** Returns every string literal in `src` that starts with one of `namespaces` and a dot. */
function listKeyLiterals(namespaces) {
  const literalPattern = new RegExp(
    `['\`]((?:${namespaces.join('|')})\\.[^'\`]+)['\`]`,
    'g',
  );
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .map(source => source.replace(COMMENT_PATTERN, ''))
    .flatMap(source =>
      [...source.matchAll(literalPattern)].map(match => match[1]),
    );
}

/** A template expression in `literal` matches one segment of a key. */
function matchesKey(literal, key) {
  const parts = literal
    .split(/\$\{[^}]+\}/)
    .map(part => part.replaceAll('.', '\\.'));
  return new RegExp(`^${parts.join('[^.]+')}$`).test(key);
}

const resources = i18n.getResourceBundle('en', 'translation');
const keys = listKeys(resources);
const literals = [...new Set(listKeyLiterals(Object.keys(resources)))];

test('every key that the code uses is in a locale file', () => {
  expect(
    literals.filter(
      literal =>
        !i18n.exists(literal) && !keys.some(key => matchesKey(literal, key)),
    ),
  ).toEqual([]);
});

test('every key in a locale file is used', () => {
  expect(
    keys.filter(key => !literals.some(literal => matchesKey(literal, key))),
  ).toEqual([]);
});
