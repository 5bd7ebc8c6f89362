const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default, 6 MB, is full after about two years of training.
const DATABASE_SIZE_MB = 512;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
