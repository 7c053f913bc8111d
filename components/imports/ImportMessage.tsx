import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/ui/Screen';
import { StateMessage, type StateMessageProps } from '@/components/ui/StateMessage';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

/** An announced step of an import, such as a refused file. It fills the screen below the header. */
export function ImportMessage(props: StateMessageProps): ReactNode {
  useAnnouncement(props.title);
  return (
    <ScreenScrollView>
      <StateMessage {...props} />
    </ScreenScrollView>
  );
}
