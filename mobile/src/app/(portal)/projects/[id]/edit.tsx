export { ProjectEditorScreen as default } from '@/features/projects/ProjectEditorScreens';
