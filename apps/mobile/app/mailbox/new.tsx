export { AddMailboxScreen as default } from '@/features/mailbox-setup/AddMailboxScreen';
