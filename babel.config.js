// For Jest. Metro finds this preset by itself.
module.exports = { presets: ['babel-preset-expo'] };
