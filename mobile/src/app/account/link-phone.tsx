export { LinkPhoneScreen as default } from '@/features/account/LinkPhoneScreen';
