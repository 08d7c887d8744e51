import type { memberRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { getMember, listMembers, updateMember } from './service';

export const memberHandlers: Handlers<typeof memberRoutes> = {
  listMembers: (actor, { query }) => listMembers(actor, query),
  getMember: (actor, { params }) => getMember(actor, params.userId),
  updateMember: (actor, { params, body }) => updateMember(actor, params.userId, body),
};
