export { ScanScreen as default } from '@/features/sign-in/ScanScreen';
