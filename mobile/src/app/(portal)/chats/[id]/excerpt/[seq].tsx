import { getScreen } from '@/features/screen-loader';

export default getScreen('ExcerptScreen');
