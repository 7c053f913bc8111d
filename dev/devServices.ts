import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { AppServices } from '@/lib/services';
import { appLifecycle } from '@/services/appLifecycle';
import { networkMonitor } from '@/services/networkMonitor';

import { indexedDbStorage } from './indexedDbStorage';

const isBrowser = Platform.OS === 'web';

export const devServices: AppServices = {
  lifecycle: appLifecycle,
  network: networkMonitor,
  storage: isBrowser ? indexedDbStorage : AsyncStorage,
};
