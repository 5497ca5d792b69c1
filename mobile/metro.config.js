const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { withSharedOptions } = require('./metro.shared');

// Expo's default configuration, plus the debug ids that match a crash report to its source map.
module.exports = withSharedOptions(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
