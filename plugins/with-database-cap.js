const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// On Android, AsyncStorage refuses writes once its database reaches a cap, 6 MB by default.
module.exports = function withDatabaseCap(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
};
