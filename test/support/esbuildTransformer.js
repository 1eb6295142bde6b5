const { transformSync } = require('esbuild');

/** Converts a package's compiled ES module to CommonJS, far faster than Babel does. */
module.exports = {
  process(source, sourcefile) {
    const { code } = transformSync(source, {
      sourcefile,
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
    });
    return { code };
  },
};
