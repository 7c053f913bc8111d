import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createLogger } from '@/lib/errors/logger';
import type { AppServices } from '@/lib/services';
import { appLifecycle } from '@/services/appLifecycle';
import { createCloudLoader, selectAsyncStoragePersistence } from '@/services/cloudLoader';
import { fileService } from '@/services/fileService';
import { nativeAppearance } from '@/services/nativeAppearance';
import { networkMonitor } from '@/services/networkMonitor';

import { browserAppearance } from './browserAppearance';
import { browserFileService } from './browserFileService';
import { browserKeyboard } from './browserKeyboard';
import { EMULATOR_CONFIG } from './emulatorConfig';
import { indexedDbStorage } from './indexedDbStorage';
import { StandInMap } from './map/StandInMap';
import { stubKeyboard } from './stubKeyboard';
import { stubWidgetPublisher } from './stubWidgetPublisher';

const isBrowser = Platform.OS === 'web';

export const devServices: AppServices = {
  appearance: isBrowser ? browserAppearance : nativeAppearance,
  files: isBrowser ? browserFileService : fileService,
  keyboard: isBrowser ? browserKeyboard : stubKeyboard,
  lifecycle: appLifecycle,
  loadCloud: createCloudLoader({
    ...EMULATOR_CONFIG,
    selectPersistence: isBrowser
      ? (authModule) => authModule.browserLocalPersistence
      : selectAsyncStoragePersistence,
  }),
  logger: createLogger(console.warn),
  MapCanvas: StandInMap,
  network: networkMonitor,
  publisherLinks: {
    privacyPolicyUrl: 'https://daybound.test/privacy.html',
    accountDeletionUrl: 'https://daybound.test/delete-account.html',
    supportEmail: 'help@daybound.test',
  },
  storage: isBrowser ? indexedDbStorage : AsyncStorage,
  widgetPublisher: stubWidgetPublisher,
};
