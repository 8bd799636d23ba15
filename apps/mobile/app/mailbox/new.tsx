export { AddMailboxScreen as default } from '@/features/mailbox-setup/AddMailboxScreen';
export { CrashScreen as ErrorBoundary } from '@/features/startup/CrashScreen';
