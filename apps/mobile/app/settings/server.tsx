export { ServerScreen as default } from '@/features/settings/ServerScreen';
export { CrashScreen as ErrorBoundary } from '@/features/startup/CrashScreen';
