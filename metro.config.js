const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is run when it is first used, so launch does not pay for what Home never touches.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A browser compiles a function in parentheses while the script downloads, off the main thread.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
