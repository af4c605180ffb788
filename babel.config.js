module.exports = {
  presets: ["babel-preset-expo"],
  // Rewrites Paper imports so that unused components stay out of the release bundle.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
