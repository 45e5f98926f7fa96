const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Adds to app.json what depends on the build's settings. */
module.exports = ({ config }) => {
  // Given no URL scheme, Google's plugin would ask for Firebase's files.
  if (!googleClientId) return config;

  const iosUrlScheme = googleClientId.split('.').reverse().join('.');
  const googlePlugin = ['@react-native-google-signin/google-signin', { iosUrlScheme }];
  return { ...config, plugins: [...config.plugins, googlePlugin] };
};
