import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, createServer, preview} from 'vite';

// Each server has a free port and its own temporary directory, and ignores file changes,
// so several can run from one work tree.

const configFile = path.resolve('dev/web/vite.config.mjs');

function createTemporaryDirectory() {
  return mkdtemp(path.join(tmpdir(), 'hereabouts-e2e-'));
}

function describeServer(server, directory) {
  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await server.close();
      await rm(directory, {recursive: true, force: true});
    },
  };
}

/** Starts the server of `npm run dev` with an empty cache, as after `npm ci`. */
export async function startPreviewServer() {
  const cacheDir = await createTemporaryDirectory();
  const server = await createServer({
    configFile,
    cacheDir,
    logLevel: 'warn',
    // `watch: null` would be dropped when Vite merges this with `configFile`.
    server: {port: 0, watch: {ignored: () => true}},
  });
  await server.listen();
  return describeServer(server, cacheDir);
}

/** Builds and serves `test/e2e/page`. It is a development build, so React reports its errors. */
export async function startSinglePhoneServer() {
  const outDir = await createTemporaryDirectory();
  process.env.NODE_ENV = 'development';
  const config = {
    configFile,
    root: path.resolve('test/e2e/page'),
    mode: 'development',
    logLevel: 'error',
    // The bundler parses JSX in .js files itself, which Vite's own build transform refuses to.
    oxc: false,
    build: {outDir, minify: false, reportCompressedSize: false},
    preview: {port: 0},
  };
  try {
    await build(config);
  } catch (error) {
    await rm(outDir, {recursive: true});
    throw error;
  }
  return describeServer(await preview(config), outDir);
}
