module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    // zustand reads import.meta, which a classic script may not contain.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
