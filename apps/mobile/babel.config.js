module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import(). Jest runs CommonJS, where it must become a require.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
