export { MemberEditorScreen as default } from '@/features/admin/MemberEditorScreen';
