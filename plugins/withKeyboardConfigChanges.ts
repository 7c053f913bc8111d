import { union } from 'es-toolkit';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Connecting or disconnecting a hardware keyboard can change the `navigation` configuration. Unless
 * the activity declares that change, Android recreates it, which discards the editor's unsaved text.
 */
const withKeyboardConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = activity.$['android:configChanges']?.split('|') ?? [];
    activity.$['android:configChanges'] = union(configChanges, ['navigation']).join('|');
    return modConfig;
  });

export default withKeyboardConfigChanges;
