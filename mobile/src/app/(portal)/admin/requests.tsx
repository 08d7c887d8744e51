export { RequestsScreen as default } from '@/features/admin/RequestsScreen';
