/**
 * A module then runs when it is first used, not at launch. So what must happen at launch is called
 * from `startApp`, and never left to the side effect of an import.
 */
exports.withInlineRequires = (config) => {
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
