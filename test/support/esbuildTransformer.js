const {transformSync} = require('esbuild');

/** A Jest transformer for JavaScript without Flow or worklets. It is many times faster than Babel on a cold cache. */
module.exports = {
  process(source, sourcefile) {
    const {code, map} = transformSync(source, {
      sourcefile,
      loader: 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      target: 'node20',
      sourcemap: true,
    });
    return {code, map};
  },
};
