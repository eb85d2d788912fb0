// Runs the code whose behaviour depends on the JavaScript engine as a release bundle on
// Hermes, which lacks built-ins that Node and Chromium have.
import {isDeepStrictEqual} from 'node:util';
import {compileForHermes, runOnHermes} from '../test/hermes/runOnHermes.js';

const checksBySuite = runOnHermes(
  compileForHermes('test/hermes/hermesChecks.js'),
);

for (const [suiteName, checks] of Object.entries(checksBySuite)) {
  const failures = checks.filter(
    ({actual, expected}) => !isDeepStrictEqual(actual, expected),
  );
  console.log(
    `${suiteName}: ${checks.length - failures.length} of ${checks.length} passed`,
  );
  for (const {name, actual, expected} of failures) {
    console.error(
      `  ${name}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
    );
  }
  if (failures.length > 0 || checks.length === 0) {
    process.exitCode = 1;
  }
}
