export { DictionaryScreen as default } from '@/features/dictionary/DictionaryScreen';
