import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/root/AppRoot';
import { WidgetConfigurationRoot } from '@/components/widgets/WidgetConfigurationRoot';
import { createLogger } from '@/lib/errors/logger';
import type { AppServices } from '@/lib/services';
import type { WidgetConfigurationProps } from '@/lib/widgets/widgetPublisher';
import { appLifecycle } from '@/services/appLifecycle';
import { createCloudLoader, selectAsyncStoragePersistence } from '@/services/cloudLoader';
import { fileService } from '@/services/fileService';
import { nativeKeyboard } from '@/services/keyboard/nativeKeyboard';
import { createMapCanvas } from '@/services/map/createMapCanvas';
import { nativeAppearance } from '@/services/nativeAppearance';
import { networkMonitor } from '@/services/networkMonitor';
import { initializeWidgets } from '@/widgets/initializeWidgets';

const services: AppServices = {
  appearance: nativeAppearance,
  files: fileService,
  keyboard: nativeKeyboard,
  lifecycle: appLifecycle,
  loadCloud: createCloudLoader({
    options: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    selectPersistence: selectAsyncStoragePersistence,
  }),
  logger: createLogger(console.warn),
  MapCanvas: createMapCanvas({
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
  }),
  network: networkMonitor,
  publisherLinks: {
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    accountDeletionUrl: process.env.EXPO_PUBLIC_ACCOUNT_DELETION_URL,
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  },
  storage: AsyncStorage,
  widgetPublisher: initializeWidgets(AsyncStorage, WidgetConfiguration),
};

function App(): ReactNode {
  return <AppRoot services={services} />;
}

function WidgetConfiguration(props: WidgetConfigurationProps): ReactNode {
  return <WidgetConfigurationRoot services={services} {...props} />;
}

registerRootComponent(App);
