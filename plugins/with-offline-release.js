const { join } = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

// Removes INTERNET from Android's release build alone. `android.blockedPermissions` would remove
// it from debug builds too, which need it to reach Metro.
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: RELEASE_MANIFEST });
      return mod;
    },
  ]);
};
