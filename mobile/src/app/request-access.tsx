export { RequestAccessScreen as default } from '@/features/portals/RequestAccessScreen';
