export { MailboxScreen as default } from '@/features/partner/mailbox/MailboxScreen';
