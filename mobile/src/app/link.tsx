export { SignInLinkScreen as default } from '@/features/sign-in/SignInLinkScreen';
