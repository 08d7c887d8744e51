import type { runRoutes } from '@deskfolk/contract';
import type { Handlers } from '../http/handlers';
import { getRun, listRuns } from '../modules/runs/queries';
import { cancelOwnRun, retryRun } from '../modules/runs/service';
import { editAction } from './actions/edit';
import { undoAction, undoStep } from './actions/undo';

export const runHandlers: Handlers<typeof runRoutes> = {
  listRuns: (actor, { query }) => listRuns(actor, query),
  getRun: (actor, { params }) => getRun(actor, params.id),
  cancelRun: (actor, { params }) => cancelOwnRun(actor, params.id),
  retryRun: (actor, { params }) => retryRun(actor, params.id),
  undoStep: (actor, { params, body }) => undoStep(actor, params.id, body.stepIndex),
  editAction: (actor, { params, body }) => editAction(actor, params.id, body.payload),
  undoAction: (actor, { params }) => undoAction(actor, params.id),
};
