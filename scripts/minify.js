const minify = require('metro-minify-terser');

/**
 * Metro's minifier, with modules put in parentheses: a browser compiles those while the script downloads, off the
 * main thread. Data is left bare, or the whole bank would be in memory before any of it is read.
 */
module.exports = ({ config, ...file }) =>
  minify({
    ...file,
    config: { ...config, output: { ...config.output, wrap_func_args: !file.filename.endsWith('.json') } },
  });
