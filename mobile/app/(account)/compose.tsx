export { ComposeScreen as default } from '@/features/partner/compose/ComposeScreen';
