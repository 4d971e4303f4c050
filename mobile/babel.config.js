module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Leaves the components that the app does not use out of the bundle.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
