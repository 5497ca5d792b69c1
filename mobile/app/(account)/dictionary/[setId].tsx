export { WordSetScreen as default } from '@/features/dictionary/WordSetScreen';
