const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The camera and location permissions imply these features, and Google Play filters by them. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.location',
];

/**
 * Google Play installs the listed models with the app. Without `ocr`, reading a printed number
 * fails until its first use has downloaded the model. `barcode_ui` is expo-camera's own value.
 */
const ML_KIT_MODELS = {
  'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
  'android:value': 'barcode_ui,ocr',
  'tools:replace': 'android:value',
};

module.exports = function withHardwareManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { modResults } = manifestConfig;
    modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modResults);
    const otherItems = (application['meta-data'] ?? []).filter(
      (item) => item.$['android:name'] !== ML_KIT_MODELS['android:name'],
    );
    application['meta-data'] = [...otherItems, { $: ML_KIT_MODELS }];
    return manifestConfig;
  });
};
