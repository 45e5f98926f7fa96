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

/** Without an address the app cannot start, and a release build on a phone refuses plain HTTP. */
function checkApiUrl() {
  const { EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: url = '' } = process.env;
  if (profile && profile !== 'development' && !/^https:\/\/\S*[^/\s]$/.test(url)) {
    throw new Error('Set EXPO_PUBLIC_API_URL to an https:// address with no slash at its end.');
  }
}

/** Adds to app.json what depends on the build's settings. */
module.exports = ({ config }) => {
  checkApiUrl();
  return { ...config, plugins: [...config.plugins, ...googlePlugins(), ...sentryPlugins()] };
};
