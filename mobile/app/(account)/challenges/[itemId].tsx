export { ChallengeScreen as default } from '@/features/partner/items/ChallengeScreen';
