export { PlayScreen as default } from '@/features/practice/PlayScreen';
