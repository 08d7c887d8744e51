import type { systemRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';

export const systemHandlers: Handlers<typeof systemRoutes> = {
  getHealth: async () => ({ status: 'ok', product: 'deskfolk' }),
};
