export { DecisionScreen as default } from '@/features/decisions/DecisionScreen';
