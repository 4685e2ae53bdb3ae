const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that link a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// With `inlineRequires`, a module is evaluated at its first use instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
