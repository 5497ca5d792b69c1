const { withNativeWind } = require('nativewind/metro');

/** Adds the options that the production entry and the dev entry have in common to `config`. */
function withSharedOptions(config) {
  // With inline requires, a module is evaluated at its first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // NativeWind resolves `input` against the working directory, which is mobile/ for both entries.
  return withNativeWind(config, { input: './global.css', inlineRem: 16 });
}

module.exports = { withSharedOptions };
