export { HubScreen as default } from '@/features/practice/hub/HubScreen';
