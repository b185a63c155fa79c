export { AccountLayout as default } from '@/navigation/account-layout';
export { CrashScreen as ErrorBoundary } from '@/screens/errors/crash-screen';

/** A link to a detail screen or a sheet opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
