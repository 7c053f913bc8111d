import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/root/AppRoot';
import type { AppServices } from '@/lib/services';
import { appLifecycle } from '@/services/appLifecycle';
import { fileService } from '@/services/fileService';
import { nativeAppearance } from '@/services/nativeAppearance';
import { networkMonitor } from '@/services/networkMonitor';
import { initializeWidgets } from '@/widgets/initializeWidgets';

const services: AppServices = {
  appearance: nativeAppearance,
  files: fileService,
  lifecycle: appLifecycle,
  network: networkMonitor,
  storage: AsyncStorage,
  widgetPublisher: initializeWidgets(AsyncStorage),
};

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
