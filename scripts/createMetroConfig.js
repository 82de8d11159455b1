const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the production and dev entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // fiber requires three.cjs, which calls process.emitWarning; React Native does not define it.
  config.resolver.resolveRequest = (context, moduleName, platform) =>
    context.resolveRequest(
      moduleName === 'three' ? { ...context, isESMImport: true } : context,
      moduleName,
      platform,
    );

  // A module is evaluated on first use, so other screens cost nothing before the first frame.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return config;
}

module.exports = { createMetroConfig };
