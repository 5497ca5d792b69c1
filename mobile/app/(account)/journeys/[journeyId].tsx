export { EditJourneyScreen as default } from '@/features/journeys/EditJourneyScreen';
