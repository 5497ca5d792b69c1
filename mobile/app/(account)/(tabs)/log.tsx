export { LogScreen as default } from '@/features/phrases/LogScreen';
