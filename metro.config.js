const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at launch. This halves the start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  const needsDefaultExport =
    platform === 'web' &&
    context.originModulePath.includes('react-native-alert-notification') &&
    /^react-native(-web\/dist(\/cjs)?\/index(\.js)?)?$/.test(name);
  return needsDefaultExport
    ? { type: 'sourceFile', filePath: require.resolve('./plugins/reactNativeDefault.js') }
    : context.resolveRequest(context, name, platform);
};

module.exports = config;
