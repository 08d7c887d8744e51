export { PortalSelectScreen as default } from '@/features/portals/PortalSelectScreen';
