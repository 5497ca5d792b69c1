export { PhraseDetailScreen as default } from '@/features/phrases/PhraseDetailScreen';
