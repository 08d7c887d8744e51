export { InvitationScreen as default } from '@/features/portals/InvitationScreen';
