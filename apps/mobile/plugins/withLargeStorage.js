const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, which a few years of training would fill. */
module.exports = function withLargeStorage(config) {
  return withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '1024' }];
    return gradle;
  });
};
