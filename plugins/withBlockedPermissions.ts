import type { ConfigPlugin } from 'expo/config-plugins';

const BLOCKED_PERMISSIONS = [
  // Declared by Expo's template or by a library, and unused.
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Location and tracking, which no dependency may add.
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'com.google.android.gms.permission.AD_ID',
];

/** Android's manifest merger removes a blocked permission from every library's manifest too. */
export const withBlockedPermissions: ConfigPlugin = (config) => ({
  ...config,
  android: { ...config.android, blockedPermissions: BLOCKED_PERMISSIONS },
});
