const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/** Sets the size limit of AsyncStorage's database on Android. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(sizeInMegabytes) },
    ];
    return gradleConfig;
  });
};
