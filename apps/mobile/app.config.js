function googlePlugins() {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  // Given no URL scheme, Google's plugin would ask for Firebase's files.
  if (!clientId) return [];
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function sentryPlugins() {
  // The plugin uploads source maps, and fails a build that has no SENTRY_AUTH_TOKEN.
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return [];
  const { SENTRY_ORG: organization, SENTRY_PROJECT: project } = process.env;
  return [['@sentry/react-native/expo', { organization, project }]];
}

/** Adds to app.json what depends on the build's settings. */
module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ...googlePlugins(), ...sentryPlugins()],
});
