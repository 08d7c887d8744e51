export { PortalLayout as default } from '@/features/shell/PortalLayout';

// Puts the tabs behind a screen that is opened by a link.
export const unstable_settings = { anchor: '(tabs)' };
