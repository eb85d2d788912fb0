const {extname} = require('node:path');
const {transformSync} = require('esbuild');

const LOADERS = {'.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx'};

/** A Jest transformer for code that needs no Babel plugin. It is many times faster on a cold cache. */
module.exports = {
  process(source, sourcefile) {
    const {code, map} = transformSync(source, {
      sourcefile,
      loader: LOADERS[extname(sourcefile)],
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      sourcemap: true,
    });
    return {code, map};
  },
};
