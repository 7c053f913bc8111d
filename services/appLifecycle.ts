import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/platformEvents';

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
