export { NotesEditorScreen as default } from '@/features/projects/ProjectEditorScreens';
