// Checks the native projects as far as possible without the Android SDK and Xcode: autolinking,
// code generation, Kotlin syntax and style, and Swift syntax. It compiles no native code.
//
// Needs ktlint on PATH and: npm ci --ignore-scripts --prefix scripts/nativeCheckTools
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const CODEGEN_DIRECTORY = 'build/codegen';
const APPLICATION_ID = 'app.hereabouts';
const LOCAL_MODULE_NAME = 'hereabouts-radio';
const ANDROID_ONLY_LIBRARIES = ['react-native-wifi-p2p'];

function runCommand(command, args) {
  return execFileSync(command, args, {encoding: 'utf8', stdio: 'pipe'});
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/** Returns the project's own files that end in `extension`, without ignored build output. */
function listSourceFiles(extension) {
  const options = ['--cached', '--others', '--exclude-standard'];
  const output = runCommand('git', ['ls-files', ...options, `*${extension}`]);
  return output.trim().split('\n');
}

function listNativeLibraries() {
  return Object.keys(readJson('package.json').dependencies).filter(name =>
    fs.existsSync(`node_modules/${name}/android`),
  );
}

function checkAutolinking() {
  const {project, dependencies} = JSON.parse(
    runCommand(process.execPath, [
      'node_modules/react-native/cli.js',
      'config',
    ]),
  );
  assert.equal(project.android?.applicationId, APPLICATION_ID);
  assert.ok(project.ios, 'The CLI found no iOS project');

  const names = [...listNativeLibraries(), LOCAL_MODULE_NAME];
  for (const name of names) {
    const {android, ios} = dependencies[name]?.platforms ?? {};
    assert.ok(android, `${name} is not linked on Android`);
    assert.ok(
      ios || ANDROID_ONLY_LIBRARIES.includes(name),
      `${name} is not linked on iOS`,
    );
  }
  return `${names.length} libraries`;
}

function checkCodegen() {
  fs.rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['-p', '.'],
    ...['-t', 'all'],
    ...['-o', CODEGEN_DIRECTORY],
  ]);

  const outputPaths = fs.readdirSync(CODEGEN_DIRECTORY, {recursive: true});
  const specNames = listNativeLibraries()
    .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  for (const specName of specNames) {
    assert.ok(
      outputPaths.some(outputPath => path.basename(outputPath) === specName),
      `No code was generated for ${specName}`,
    );
  }
  return `${specNames.length} specs`;
}

function checkKotlin() {
  const filePaths = listSourceFiles('.kt');
  runCommand('ktlint', ['--relative', ...filePaths]);
  return `${filePaths.length} files`;
}

/** Returns the innermost syntax node that holds an error. */
function findErrorNode(node) {
  const child = node.children.find(({hasError}) => hasError);
  return child ? findErrorNode(child) : node;
}

function checkSwift() {
  const requireTool = createRequire(
    new URL('nativeCheckTools/package.json', import.meta.url),
  );
  const Parser = requireTool('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(requireTool('tree-sitter-swift'));

  const filePaths = listSourceFiles('.swift');
  for (const filePath of filePaths) {
    const {rootNode} = parser.parse(fs.readFileSync(filePath, 'utf8'));
    if (rootNode.hasError) {
      const lineNumber = findErrorNode(rootNode).startPosition.row + 1;
      throw new Error(`${filePath}:${lineNumber}: syntax error`);
    }
  }
  return `${filePaths.length} files`;
}

const CHECKS = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  Kotlin: checkKotlin,
  Swift: checkSwift,
};

process.chdir(ROOT_DIRECTORY);
for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`${name}: passed (${runCheck()})`);
  } catch (error) {
    console.error(`${name}: failed\n${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}
