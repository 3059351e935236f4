module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Rewrites Paper's imports so that unused components stay out of the bundle.
      production: { plugins: ['react-native-paper/babel'] },
      // Jest cannot run import().
      test: { plugins: ['dynamic-import-node'] },
    },
  };
};
