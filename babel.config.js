module.exports = (api) => ({
  // Tests evaluate a module on first use, as Metro's inline requires do in the app.
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: () => true } : {}]],
});
