import type { resultRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { deleteResult, getResult, listResults, previewResult, saveResult } from './service';

export const resultHandlers: Handlers<typeof resultRoutes> = {
  listResults: (actor, { params, query }) => listResults(actor, params.id, query),
  previewResult: (actor, { params, query }) => previewResult(actor, params.id, query.runId),
  saveResult: (actor, { params, body }) => saveResult(actor, params.id, body.runId),
  getResult: (actor, { params }) => getResult(actor, params.id),
  deleteResult: (actor, { params }) => deleteResult(actor, params.id),
};
