import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface EmojiProps {
  emoji: string;
  size: number;
}

/** A decorative emoji of fixed size, hidden from screen readers. */
export function Emoji({ emoji, size }: EmojiProps): ReactNode {
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.25) }}
    >
      {emoji}
    </AppText>
  );
}
