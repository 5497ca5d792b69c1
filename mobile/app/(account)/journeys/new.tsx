export { NewJourneyScreen as default } from '@/features/journeys/NewJourneyScreen';
