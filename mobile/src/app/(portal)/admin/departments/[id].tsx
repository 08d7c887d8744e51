export { DepartmentEditorScreen as default } from '@/features/admin/DepartmentScreens';
