export { PortalEditorScreen as default } from '@/features/admin/PortalScreens';
