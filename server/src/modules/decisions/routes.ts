import type { decisionRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { getDecision, listDecisionHistory, listDecisions } from './queries';
import { createDecision, updateDecision } from './service';

export const decisionHandlers: Handlers<typeof decisionRoutes> = {
  listDecisions: (actor, { query }) => listDecisions(actor, query),
  getDecision: (actor, { params }) => getDecision(actor, params.id),
  listDecisionHistory: (actor, { params, query }) => listDecisionHistory(actor, params.id, query),
  createDecision: (actor, { body }) => createDecision(actor, body),
  updateDecision: (actor, { params, body }) => updateDecision(actor, params.id, body),
};
