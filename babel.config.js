module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  // The preset adds the worklets plugin with no options. A browser has no UI thread to send each
  // worklet's source text to, so on the web it is left out.
  const worklets = { omitNativeOnlyData: web, substituteWebPlatformChecks: web };
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [
      ...(api.env('production') ? ['react-native-paper/babel'] : []),
      ['react-native-worklets/plugin', worklets],
    ],
  };
};
