import type { agentRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { createAgent, getAgent, listAgents, updateAgent } from './service';

export const agentHandlers: Handlers<typeof agentRoutes> = {
  listAgents,
  getAgent: (actor, { params }) => getAgent(actor, params.id),
  createAgent: (actor, { body }) => createAgent(actor, body),
  updateAgent: (actor, { params, body }) => updateAgent(actor, params.id, body),
};
