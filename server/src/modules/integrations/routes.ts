import type { integrationRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { getIntegration, listIntegrations } from './queries';
import {
  createIntegration,
  deleteIntegration,
  testIntegration,
  updateIntegration,
} from './service';

export const integrationHandlers: Handlers<typeof integrationRoutes> = {
  listIntegrations,
  getIntegration: (actor, { params }) => getIntegration(actor, params.id),
  createIntegration: (caller, { body }) => createIntegration(caller, body),
  updateIntegration: (actor, { params, body }) => updateIntegration(actor, params.id, body),
  testIntegration: (caller, { params }) => testIntegration(caller, params.id),
  deleteIntegration: (actor, { params }) => deleteIntegration(actor, params.id),
};
