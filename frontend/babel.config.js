module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: !isWeb, reanimated: !isWeb }]],
    // A phone needs each worklet's source as text, for its second runtime. A browser has none.
    plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
