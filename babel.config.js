module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's imports so that unused components stay out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
