export { JoinLinkScreen as default } from '@/features/partner/link/JoinLinkScreen';
