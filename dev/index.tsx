import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { AppRoot } from '@/components/root/AppRoot';

import { registerDevActions } from './devActions';
import { devServices } from './devServices';
import { isDesktopBrowser, PreviewFrame } from './PreviewFrame';

function DevApp(): ReactNode {
  return <AppRoot services={devServices} />;
}

registerDevActions();
registerRootComponent(isDesktopBrowser() ? PreviewFrame : DevApp);
