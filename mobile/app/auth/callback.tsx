export { SignInCallbackScreen as default } from '@/features/account/SignInCallbackScreen';
