import {parseArgs} from 'node:util';
import {parseSeed, runCommand} from '../../scripts/commandLine';
import {simulateRoom} from './simulateRoom';

const USAGE = `Usage: npm run --silent test:soak -- [options]
  --seed S            a non-negative integer (default 1)
  --duration-hours H  simulated time, above 0 (default 6)`;

function parseOptions(args) {
  const {values} = parseArgs({
    args,
    options: {
      seed: {type: 'string', default: '1'},
      'duration-hours': {type: 'string', default: '6'},
    },
  });
  const hours = values['duration-hours'];
  if (!(Number.isFinite(Number(hours)) && Number(hours) > 0)) {
    throw new RangeError(
      `--duration-hours must be a number above 0; received "${hours}"`,
    );
  }
  return {seed: parseSeed(values), durationHours: Number(hours)};
}

function formatCounts(counts) {
  return Object.keys(counts)
    .sort()
    .map(name => `  ${String(counts[name]).padStart(6)}  ${name}`)
    .join('\n');
}

async function runSoak(options) {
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

runCommand({usage: USAGE, parseOptions, run: runSoak});
