const { name, slug, scheme } = require('@plimsoll/mobile/app.json').expo;

module.exports = { name, slug, scheme, platforms: ['web'] };
