import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/components/root/AppRoot';

import { registerDevActions } from './devActions';
import { devServices } from './devServices';
import { isDesktopBrowser, PreviewFrame } from './PreviewFrame';

function DevApp(): ReactNode {
  return <AppRoot services={devServices} />;
}

// A native build embeds the icon font.
if (Platform.OS === 'web')
  void loadAsync({ Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf') });

registerDevActions();
registerRootComponent(isDesktopBrowser() ? PreviewFrame : DevApp);
