export { WidgetsScreen as default } from '@/features/home/WidgetsScreen';
