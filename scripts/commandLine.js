const USAGE_EXIT_CODE = 2;

/** Returns the option `name` of the `parseArgs` `values` as an integer, or throws a `RangeError`. */
export function parseInteger(values, name, minimum, maximum) {
  const value = Number(values[name]);
  if (!/^\d+$/.test(values[name]) || value < minimum || value > maximum) {
    throw new RangeError(
      `--${name} must be an integer from ${minimum} to ${maximum}; received "${values[name]}"`,
    );
  }
  return value;
}

export function parseSeed(values) {
  return parseInteger(values, 'seed', 0, 2 ** 32 - 1);
}

/** Returns `value`, given for the option `name`, if it is one of `choices`, or throws a `RangeError`. */
export function parseChoice(value, name, choices) {
  if (!choices.includes(value)) {
    throw new RangeError(
      `--${name} must be one of ${choices.join(', ')}; received "${value}"`,
    );
  }
  return value;
}

/** Calls `run` with the result of `parseOptions(args)`. If that throws, prints why and `usage`. */
export async function runCommand({usage, parseOptions, run}) {
  let options;
  try {
    options = parseOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${error.message}\n\n${usage}`);
    process.exitCode = USAGE_EXIT_CODE;
    return;
  }
  await run(options);
}
