import type { CSSProperties, ReactNode } from 'react';
import { Platform } from 'react-native';

import { DEV_ACTIONS } from './devActions';

const MIN_DESKTOP_WIDTH = 900;

export function isDesktopBrowser(): boolean {
  return Platform.OS === 'web' && window.innerWidth >= MIN_DESKTOP_WIDTH;
}

/** Shows the app in a phone-sized frame, with the dev actions beside it. */
export function PreviewFrame(): ReactNode {
  return (
    <div style={styles.page}>
      <iframe title="Daybound" src={window.location.href} style={styles.phone} />
      <div style={styles.actions}>
        {DEV_ACTIONS.map(({ name, callback }) => (
          <button key={name} onClick={callback} style={styles.button}>
            {name}
          </button>
        ))}
      </div>
    </div>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    background: '#8A918C',
  },
  phone: { width: 390, height: 'min(844px, 96vh)', border: 0, borderRadius: 24 },
  actions: { display: 'grid', gap: 8 },
  button: { padding: '10px 16px', border: 0, borderRadius: 999, cursor: 'pointer' },
} satisfies Record<string, CSSProperties>;
