export { MessageScreen as default } from '@/features/message/MessageScreen';
