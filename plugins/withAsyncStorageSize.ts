import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** A ceiling, not an allocation. AsyncStorage's default of 6 MB fits about 2,000 long trips. */
const DATABASE_SIZE_MB = 1024;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
