export { ErrorScreen as ErrorBoundary } from '@/screens/error';
export { RootLayout as default } from '@/screens/root';

/** Puts the tabs under any screen that a link opens, so that Back always has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
