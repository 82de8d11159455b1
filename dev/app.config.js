const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

// Only serves JavaScript. Native projects are generated from the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
