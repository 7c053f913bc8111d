export { RecoveryScreen as ErrorBoundary } from '@/components/root/RecoveryScreen';
export { RootLayout as default } from '@/components/root/RootLayout';

// Puts the tabs under a screen that a link opens on a cold start.
export const unstable_settings = { anchor: '(tabs)' };
