const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const METADATA_NAME = 'com.google.mlkit.vision.DEPENDENCIES';

/**
 * Makes Play services download ML Kit's model when the app is installed from the Play Store.
 * expo-dev-launcher sets the same name in debug builds, which fails the manifest merge unless the
 * app's manifest replaces the value.
 */
module.exports = function withSegmentationModel(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== METADATA_NAME),
      {
        $: {
          'android:name': METADATA_NAME,
          'android:value': 'subject_segment',
          'tools:replace': 'android:value',
        },
      },
    ];
    return manifestConfig;
  });
};
