// Writes the release bundles to build/<platform>.bundle and compiles them to Hermes bytecode.
// Fails if a bundle holds a module from a development directory.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const require = createRequire(import.meta.url);
const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];
const HERMESC_PATH_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(command, args) {
  execFileSync(command, args, {cwd: ROOT_DIRECTORY, stdio: 'inherit'});
}

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function writeBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    path.join(getPackageDirectory('react-native'), 'cli.js'),
    'bundle',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    // Gradle and Xcode also leave minification to Hermes.
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
}

/** Returns the paths of the bundle's modules, relative to the project root. */
function listModulePaths(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map(source => path.relative(ROOT_DIRECTORY, source));
}

function assertReleaseModules(modulePaths) {
  // Guards the check below against a change in the source map's path format.
  if (!modulePaths.includes('index.js')) {
    throw new Error('The source map does not list index.js');
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The release bundle holds development modules: ${developmentPaths.join(', ')}`,
    );
  }
}

function compileBundle(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_PATH_BY_HOST[process.platform],
  );
  // -w silences the warnings about globals that React Native defines at run time.
  const flags = ['-emit-binary', '-O', '-w'];
  runCommand(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  writeBundle(platform, bundlePath);
  const modulePaths = listModulePaths(bundlePath);
  assertReleaseModules(modulePaths);
  compileBundle(bundlePath, bytecodePath);

  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${sizeMb} MB of bytecode`,
  );
}
