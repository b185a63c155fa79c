export { RootLayout as default } from '@/navigation/root-layout';
export { CrashScreen as ErrorBoundary } from '@/screens/errors/crash-screen';
