const { withInlineRequires } = require('@plimsoll/mobile/withInlineRequires');
const { getDefaultConfig } = require('expo/metro-config');

module.exports = withInlineRequires(getDefaultConfig(__dirname));
