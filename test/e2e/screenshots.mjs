/**
 * Usage: npm run screenshots -- [name filter ...] [--variant light|dark|large]
 *
 * Each file in `states/` exports `states`, which maps a name to an async function of
 * `{page, phone}` that reaches the state through the app. `page/main.js` documents `phone`.
 * Exits non-zero on an unreachable state, a serious or critical axe-core violation, a console
 * error or an external request.
 */
import {readdir} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {launchBrowser} from './support/browser.mjs';
import {
  captureState,
  OUTPUT_DIRECTORY,
  VARIANTS,
} from './support/captureState.mjs';
import {startSinglePhoneServer} from './support/servers.mjs';

const STATES_URL = new URL('./states/', import.meta.url);
const CONCURRENT_PAGE_COUNT = 2;

async function loadStates(filters) {
  const fileNames = await readdir(STATES_URL);
  const modules = await Promise.all(
    fileNames.map(fileName => import(new URL(fileName, STATES_URL))),
  );
  return modules
    .flatMap(({states}) => Object.entries(states))
    .filter(
      ([name]) =>
        filters.length === 0 || filters.some(filter => name.includes(filter)),
    );
}

/** Resolves the names of the `states` that had a problem. */
async function captureStates(states, options) {
  const pendingStates = [...states];
  const failedNames = [];

  async function capturePendingStates() {
    while (pendingStates.length > 0) {
      const [name, reachState] = pendingStates.shift();
      const problems = await captureState({...options, name, reachState});
      console.log(
        [`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`, ...problems].join(
          '\n  ',
        ),
      );
      if (problems.length > 0) {
        failedNames.push(name);
      }
    }
  }

  await Promise.all(
    Array.from({length: CONCURRENT_PAGE_COUNT}, capturePendingStates),
  );
  return failedNames;
}

async function runScreenshots() {
  const {values, positionals} = parseArgs({
    options: {variant: {type: 'string'}},
    allowPositionals: true,
  });
  const variants = VARIANTS.filter(
    ({name}) => name === (values.variant ?? name),
  );
  const states = await loadStates(positionals);
  if (states.length === 0 || variants.length === 0) {
    throw new Error(
      'No state matches the name filters, or --variant is not light, dark or large',
    );
  }

  const server = await startSinglePhoneServer();
  let browser;
  try {
    browser = await launchBrowser();
    const failedNames = await captureStates(states, {
      browser,
      url: server.url,
      variants,
    });
    console.log(
      `${states.length - failedNames.length} of ${states.length} states passed; images are in ${OUTPUT_DIRECTORY}/`,
    );
    process.exitCode = failedNames.length > 0 ? 1 : 0;
  } finally {
    await browser?.close();
    await server.close();
  }
}

runScreenshots();
