import { getScreen } from '@/features/screen-loader';

export default getScreen('PortalLayout');

// Puts the tabs behind a screen that is opened by a link.
export const unstable_settings = { anchor: '(tabs)' };
