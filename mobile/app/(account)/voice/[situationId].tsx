export { ConversationScreen as default } from '@/features/voice/ConversationScreen';
