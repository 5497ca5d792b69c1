export { VoiceScreen as default } from '@/features/voice/VoiceScreen';
