module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Jest runs modules as CommonJS, where `import()` does not work.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
