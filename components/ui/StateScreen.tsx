import type { ReactNode } from 'react';

import { Screen, ScreenScrollView } from './Screen';
import { StateMessage, type StateMessageProps } from './StateMessage';

/** A `StateMessage` that fills a screen. */
export function StateScreen(props: StateMessageProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <StateMessage {...props} />
      </ScreenScrollView>
    </Screen>
  );
}
