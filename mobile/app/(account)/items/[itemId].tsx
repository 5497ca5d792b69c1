export { ItemScreen as default } from '@/features/partner/items/ItemScreen';
