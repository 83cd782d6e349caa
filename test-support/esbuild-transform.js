const { pathToFileURL } = require('node:url');

const { transformSync } = require('esbuild');

/** Translates TypeScript and ES modules for the Jest projects that run on plain Node. */
exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    sourcemap: 'both',
    define: {
      'import.meta.url': JSON.stringify(pathToFileURL(sourcefile).href),
    },
  });
