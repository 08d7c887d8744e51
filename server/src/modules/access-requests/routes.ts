import type { accessRequestRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { decideAccessRequest, decideAccessRequests, listAccessRequests } from './deciding';
import { createAccessRequest, listOwnAccessRequests, withdrawAccessRequest } from './requesting';

export const accessRequestHandlers: Handlers<typeof accessRequestRoutes> = {
  createAccessRequest: (account, { params, body }) =>
    createAccessRequest(account, params.id, body.note),
  listOwnAccessRequests,
  withdrawAccessRequest: (account, { params }) => withdrawAccessRequest(account, params.id),
  listAccessRequests: (actor, { query }) => listAccessRequests(actor, query),
  decideAccessRequest: (actor, { params, body }) =>
    decideAccessRequest(actor, params.id, body.status),
  decideAccessRequests: async (actor, { body }) => ({
    decidedIds: await decideAccessRequests(actor, body.ids, body.status),
  }),
};
