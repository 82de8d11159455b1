const path = require('node:path');
const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

// CanvasKit requires these only under Node, but Metro resolves them in the phone bundles too.
const UNUSED_NODE_MODULES = ['fs', 'path'];
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.originModulePath.includes('canvaskit-wasm') && UNUSED_NODE_MODULES.includes(moduleName)
    ? { type: 'empty' }
    : resolveRequest(context, moduleName, platform);

module.exports = config;
