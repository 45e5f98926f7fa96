const { name, slug, scheme, ios, android } = require('@plimsoll/mobile/app.json').expo;

// The development build is made from apps/mobile. These let it load this project's bundle.
module.exports = {
  name,
  slug,
  scheme,
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
