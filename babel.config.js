// Tests evaluate a module on first use, as Metro's inline requires do in the app. Testing Library
// registers its Jest hooks on import, so it loads at once.
const isLazyInTests = (moduleName) => !moduleName.startsWith('@testing-library/');

module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: isLazyInTests } : {}]],
});
