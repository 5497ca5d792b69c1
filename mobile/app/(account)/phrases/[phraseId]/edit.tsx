export { EditPhraseScreen as default } from '@/features/phrases/EditPhraseScreen';
