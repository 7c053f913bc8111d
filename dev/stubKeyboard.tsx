import { View } from 'react-native';

import type { KeyboardService } from '@/lib/keyboard/keyboardService';

/** Reports no keys. The dev entry cannot import the real adapter, which fails to bundle for the web. */
export const stubKeyboard: KeyboardService = {
  KeyListener: ({ children }) => children,
  FocusTarget: ({ style, children }) => <View style={style}>{children}</View>,
};
