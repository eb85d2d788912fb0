import assert from 'node:assert/strict';
import {parseArgs} from 'node:util';
import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {parseInteger, parseSeed, runCommand} from '../../scripts/commandLine';
import {sampleIndex} from '../simulation/distributions';
import {createSeededRandom} from '../simulation/seededRandom';
import {createEngineTargets} from './engineTargets';
import {PARSER_TARGETS} from './parserTargets';
import {startWatchdog} from './watchdog';

const USAGE =
  'Usage: npm run --silent test:fuzz -- [--seed S] [--case-count N]';
const MAX_CASE_COUNT = 1e9;
// Processor time, which other processes do not inflate.
const MAX_CASE_TIME_MS = 1000;
const MAX_MEMORY_GROWTH_MB = 16;

function parseOptions(args) {
  const {values} = parseArgs({
    args,
    options: {
      seed: {type: 'string', default: '1'},
      'case-count': {type: 'string', default: '10000'},
    },
  });
  return {
    seed: parseSeed(values),
    caseCount: parseInteger(values, 'case-count', 1, MAX_CASE_COUNT),
  };
}

function measureMemoryMb() {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  // The second collection waits for the buffers that the first one releases.
  collectGarbage();
  collectGarbage();
  const {heapUsed, arrayBuffers} = process.memoryUsage();
  return (heapUsed + arrayBuffers) / 1e6;
}

async function runCase(target, random) {
  const startUsage = process.cpuUsage();
  const isAccepted = await target.run(random);
  const timeMs = process.cpuUsage(startUsage).user / 1000;
  assert.ok(timeMs <= MAX_CASE_TIME_MS, `The case took ${timeMs} ms`);
  return isAccepted;
}

async function runFuzzer({seed, caseCount}) {
  const reportCase = startWatchdog();
  const engine = createEngineTargets();
  const targets = [...PARSER_TARGETS, ...engine.targets];
  const weights = targets.map(target => target.weight);
  const counts = Object.fromEntries(
    targets.map(({name}) => [name, {accepted: 0, dropped: 0}]),
  );
  let caseName = 'start-up';
  // Also receives the errors of the engine's own asynchronous work.
  process.on('uncaughtException', error => {
    console.error(`Failed with seed ${seed} in ${caseName}:`, error);
    process.exit(1);
  });

  await engine.startEngine();
  const startMemoryMb = measureMemoryMb();
  for (let index = 0; index < caseCount; index += 1) {
    const random = createSeededRandom(`fuzz:${seed}:${index}`);
    const target = targets[sampleIndex(random, weights)];
    caseName = `case ${index} (${target.name})`;
    reportCase(index);
    const isAccepted = await runCase(target, random);
    counts[target.name][isAccepted ? 'accepted' : 'dropped'] += 1;
  }

  caseName = 'the final checks';
  const growthMb = measureMemoryMb() - startMemoryMb;
  assert.ok(growthMb <= MAX_MEMORY_GROWTH_MB, `Memory grew by ${growthMb} MB`);
  await engine.assertEngineStops();
  console.table(counts);
  console.log(
    `${caseCount} cases passed with seed ${seed}; memory grew by ${growthMb.toFixed(1)} MB`,
  );
}

runCommand({usage: USAGE, parseOptions, run: runFuzzer});
