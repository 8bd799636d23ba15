export { EditMailboxScreen as default } from '@/features/mailbox-setup/EditMailboxScreen';
