export { ActionEditorScreen as default } from '@/features/runs/ActionEditorScreen';
