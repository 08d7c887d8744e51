import type { peopleRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { getPerson, listNames, listPeople } from './service';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {
  listNames: (actor, { query }) => listNames(actor, query),
  listPeople: (actor, { query }) => listPeople(actor, query),
  getPerson: (actor, { params }) => getPerson(actor, params.id),
};
