export { MessageScreen as default } from '@/features/message/MessageScreen';
export { CrashScreen as ErrorBoundary } from '@/features/startup/CrashScreen';
