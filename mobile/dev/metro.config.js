const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite loads SQLite as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

// NativeWind resolves `input` against the working directory, which is mobile/.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
