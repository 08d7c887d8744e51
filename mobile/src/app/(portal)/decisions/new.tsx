export { NewDecisionScreen as default } from '@/features/decisions/DecisionEditorScreens';
