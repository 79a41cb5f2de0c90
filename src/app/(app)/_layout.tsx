export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';
export { AppNavigator as default } from '@/components/navigation/AppNavigator';

/** A screen opened by a link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
