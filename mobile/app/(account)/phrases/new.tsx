export { NewPhraseScreen as default } from '@/features/phrases/NewPhraseScreen';
