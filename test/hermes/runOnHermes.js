const {execFileSync} = require('node:child_process');
const {mkdirSync} = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/hermes');
const HERMES_BINARIES = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: 'pipe',
  });
}

function runHermes(hermesArguments) {
  const binaryPath = require.resolve(
    `hermes-engine-cli/${HERMES_BINARIES[process.platform]}`,
  );
  return runCommand(binaryPath, hermesArguments);
}

/**
 * Bundles `entryPath` (relative to the project) with Metro, as for a release build, and
 * compiles it to optimized Hermes bytecode. Returns the path of the bytecode file.
 */
function compileForHermes(entryPath) {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const outputPath = path.join(OUTPUT_DIRECTORY, path.parse(entryPath).name);
  runCommand(process.execPath, [
    path.join(
      path.dirname(require.resolve('react-native/package.json')),
      'cli.js',
    ),
    'bundle',
    `--config=${path.join(__dirname, 'metro.config.js')}`,
    `--entry-file=${entryPath}`,
    `--bundle-output=${outputPath}.bundle`,
    '--platform=android',
    '--dev=false',
    '--minify=false',
  ]);
  runHermes([
    '-O',
    '-w',
    '-emit-binary',
    `-out=${outputPath}.hbc`,
    `${outputPath}.bundle`,
  ]);
  return `${outputPath}.hbc`;
}

/**
 * Runs `bytecodePath` in a new Hermes process and returns the result of the function
 * that its entry file passes to `runMain`. Throws if that function fails or never settles.
 */
function runOnHermes(bytecodePath) {
  const output = runHermes(['-Xmicrotask-queue', bytecodePath]).trim();
  if (output === '') {
    throw new Error(`${bytecodePath} exited with a pending promise`);
  }
  const {result, error} = JSON.parse(output);
  if (error) {
    throw new Error(`${bytecodePath} failed on Hermes: ${error}`);
  }
  return result;
}

module.exports = {compileForHermes, runOnHermes};
