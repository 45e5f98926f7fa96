const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { withInlineRequires } = require('./withInlineRequires');

// Expo's own config, plus the ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  enableSourceContextInDevelopment: false,
});

module.exports = withInlineRequires(config);
