export { UnsyncedChangesScreen as default } from '@/features/sync/UnsyncedChangesScreen';
