import { Platform } from 'react-native';

import type { MapCanvasComponent } from '@/lib/map/mapCanvas';

import type * as NativeMapModule from './NativeMap';

/**
 * Returns Google Maps if `apiKeys` has a key for this platform. Otherwise returns Apple Maps on
 * iOS, and null on Android, where mounting a map without a key crashes the app.
 */
export function createMapCanvas(apiKeys: {
  android?: string;
  ios?: string;
}): MapCanvasComponent | null {
  const isGoogle = Boolean(Platform.select(apiKeys));
  if (!isGoogle && Platform.OS === 'android') return null;
  return function MapCanvas(props) {
    // A static import would evaluate react-native-maps at every launch.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { NativeMap }: typeof NativeMapModule = require('./NativeMap');
    return <NativeMap isGoogle={isGoogle} {...props} />;
  };
}
