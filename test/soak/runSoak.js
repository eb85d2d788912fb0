import {parseArgs} from 'node:util';
import {simulateRoom} from './simulateRoom';

const USAGE = `Usage: npm run --silent test:soak -- [options]
  --seed S            a non-negative integer (default 1)
  --duration-hours H  simulated time, above 0 (default 6)`;
const USAGE_EXIT_CODE = 2;

function parseOptions(args) {
  const {values} = parseArgs({
    args,
    options: {
      seed: {type: 'string', default: '1'},
      'duration-hours': {type: 'string', default: '6'},
    },
  });
  const {seed, 'duration-hours': hours} = values;
  if (!/^\d{1,12}$/.test(seed)) {
    throw new RangeError(
      `--seed must be an integer of 1 to 12 digits; received "${seed}"`,
    );
  }
  if (!(Number.isFinite(Number(hours)) && Number(hours) > 0)) {
    throw new RangeError(
      `--duration-hours must be a number above 0; received "${hours}"`,
    );
  }
  return {seed: Number(seed), durationHours: Number(hours)};
}

function formatCounts(counts) {
  return Object.keys(counts)
    .sort()
    .map(name => `  ${String(counts[name]).padStart(6)}  ${name}`)
    .join('\n');
}

async function main() {
  let options;
  try {
    options = parseOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exitCode = USAGE_EXIT_CODE;
    return;
  }
  // Stays set if the run throws, or ends because it waits for something that never happens.
  process.exitCode = 1;
  const {violation, counts} = await simulateRoom(options);
  if (violation) {
    console.error(`Seed ${options.seed} failed. ${violation}`);
    return;
  }
  console.log(formatCounts(counts));
  console.log(
    `Seed ${options.seed}: every invariant held for ${options.durationHours} simulated hours.`,
  );
  process.exitCode = 0;
}

main();
