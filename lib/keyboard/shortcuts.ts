import type { KeyStroke } from './keyboardService';

export const SHORTCUTS = [
  { action: 'newTrip', key: 'n', title: 'New trip' },
  { action: 'search', key: 'f', title: 'Search trips' },
  { action: 'tab', key: '1', title: 'Go to Trips', path: '/' },
  { action: 'tab', key: '2', title: 'Go to Map', path: '/map' },
  { action: 'tab', key: '3', title: 'Go to Insights', path: '/insights' },
  { action: 'tab', key: '4', title: 'Go to Settings', path: '/settings' },
] as const;

export type Shortcut = (typeof SHORTCUTS)[number];

export function findShortcut({ key, isControlPressed }: KeyStroke): Shortcut | undefined {
  return isControlPressed ? SHORTCUTS.find((shortcut) => shortcut.key === key) : undefined;
}
