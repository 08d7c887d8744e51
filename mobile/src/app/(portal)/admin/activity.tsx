export { ActivityScreen as default } from '@/features/admin/ActivityScreen';
