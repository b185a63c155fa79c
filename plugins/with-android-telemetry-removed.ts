import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-camera reads QR codes with ML Kit, which reports usage metrics to Google through the
 * DataTransport library. This service registers the library's uploader; without it, events are dropped.
 */
const UPLOADER_SERVICE = {
  'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'tools:node': 'remove',
};

const withAndroidTelemetryRemoved: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      ({ $: attributes }) => attributes['android:name'] !== UPLOADER_SERVICE['android:name'],
    );
    application.service = [...otherServices, { $: UPLOADER_SERVICE }];
    return modConfig;
  });

export default withAndroidTelemetryRemoved;
