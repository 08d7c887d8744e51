export { DecisionEditorScreen as default } from '@/features/decisions/DecisionEditorScreens';
