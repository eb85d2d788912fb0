/* global print */

/** Prints the outcome of the async function `main` as JSON, for `runOnHermes`. */
export function runMain(main) {
  main().then(
    result => print(JSON.stringify({result})),
    error => print(JSON.stringify({error: error.stack ?? String(error)})),
  );
}
