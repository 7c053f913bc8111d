import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/root/AppRoot';
import type { AppServices } from '@/lib/services';
import { appLifecycle } from '@/services/appLifecycle';
import { fileService } from '@/services/fileService';
import { nativeAppearance } from '@/services/nativeAppearance';
import { networkMonitor } from '@/services/networkMonitor';

const services: AppServices = {
  appearance: nativeAppearance,
  files: fileService,
  lifecycle: appLifecycle,
  network: networkMonitor,
  storage: AsyncStorage,
};

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
