export { SectionsScreen as default } from '@/features/admin/PortalScreens';
