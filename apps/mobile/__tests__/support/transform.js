// Each worker transforms the libraries at the start of a first run. esbuild is much quicker at that than Babel,
// which is left with Flow, Jest's mocks and our own code.
const { hash } = require('node:crypto');

const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

const LIBRARY = /[\\/]node_modules[\\/]/;
const NEEDS_BABEL = /@flow|@noflow|jest\.mock\(/;

const isForBabel = (source, file) => !LIBRARY.test(file) || NEEDS_BABEL.test(source);

exports.createTransformer = (babelOptions) => {
  const babel = createTransformer(babelOptions);
  const esbuildOptions = (file) => ({
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(babelOptions.caller.platform) },
  });

  return {
    getCacheKey: (source, file, options) =>
      isForBabel(source, file)
        ? babel.getCacheKey(source, file, options)
        : hash('sha1', JSON.stringify([source, esbuildOptions(file)])),
    process: (source, file, options) =>
      isForBabel(source, file)
        ? babel.process(source, file, options)
        : { code: transformSync(source, esbuildOptions(file)).code },
  };
};
