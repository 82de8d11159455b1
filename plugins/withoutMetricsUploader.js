const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const BACKEND_NAME = 'backend:com.google.android.datatransport.cct.CctBackendFactory';

/**
 * Removes the backend through which ML Kit uploads usage metrics, so its events are dropped.
 * The rule is in the app's manifest, because only that one takes priority over every library's.
 */
module.exports = function withoutMetricsUploader(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      {
        $: { 'android:name': SERVICE_NAME, 'android:exported': 'false' },
        'meta-data': [{ $: { 'android:name': BACKEND_NAME, 'tools:node': 'remove' } }],
      },
    ];
    return manifestConfig;
  });
};
