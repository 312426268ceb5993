export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';
export { RootLayout as default } from '@/features/navigation/root-layout';
