const { getDefaultConfig } = require('expo/metro-config');

exports.metroConfigFor = (folder) => {
  const config = getDefaultConfig(folder);
  // A module runs when it is first used, so the app starts sooner and holds less memory.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
