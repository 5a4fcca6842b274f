// Libraries import lazily, as with Metro's inline requires, so Jest transforms and loads only the
// modules that a test reaches. Our own modules keep their import order.
module.exports = {
  overrides: [
    { exclude: /node_modules/, presets: ['babel-preset-expo'] },
    { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  ],
};
