export { EditMailboxScreen as default } from '@/features/mailbox-setup/EditMailboxScreen';
export { CrashScreen as ErrorBoundary } from '@/features/startup/CrashScreen';
