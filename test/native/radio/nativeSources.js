import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** `filePath` is relative to the project's root. */
export function readSource(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the files of `directory` that end in `extension`, concatenated. */
export function readSources(directory, extension) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory))
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => readSource(path.join(directory, fileName)))
    .join('\n');
}

/** Returns the distinct values of the first group of the global `pattern`, sorted. */
export function findMatches(source, pattern) {
  const values = [...source.matchAll(pattern)].map(match => match[1]);
  return [...new Set(values)].sort();
}

/** Returns `name(count)` for each call on `objectName`. Arguments must hold no parentheses. */
export function findJavaScriptCalls(source, objectName) {
  const pattern = new RegExp(`${objectName}\\s*\\.(\\w+)\\(([^)]*)\\)`, 'g');
  const calls = [...source.matchAll(pattern)].map(([, name, parameters]) => {
    const count = parameters.split(',').filter(text => text.trim()).length;
    return `${name}(${count})`;
  });
  return [...new Set(calls)].sort();
}

/** Returns `name(count)` for each `@ReactMethod` whose last parameter, not counted, is a promise. */
export function findKotlinPromiseMethods(source) {
  const withoutSuppressions = source.replace(/@Suppress\([^)]*\)/g, '');
  const pattern = /@ReactMethod\s+fun (\w+)\(([^)]*)promise: Promise,?\s*\)/g;
  return [...withoutSuppressions.matchAll(pattern)]
    .map(([, name, parameters]) => `${name}(${countColons(parameters)})`)
    .sort();
}

/** Returns the selector of each `RCT_EXTERN_METHOD`, such as `closeServer:reject:`. */
export function findBridgeSelectors(source) {
  return findMatches(source, /RCT_EXTERN_METHOD\((.*?reject)\)\n/gs)
    .map(declaration => declaration.match(/\w+:/g).join(''))
    .sort();
}

/** Returns `name(count)` for a selector that ends in the two blocks of a promise. */
export function describeSelector(selector) {
  return `${selector.split(':')[0]}(${countColons(selector) - 2})`;
}

function countColons(text) {
  return text.split(':').length - 1;
}
