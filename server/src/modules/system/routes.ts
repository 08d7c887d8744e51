import type { systemRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { checkReadiness } from './readiness';

export const systemHandlers: Handlers<typeof systemRoutes> = {
  getHealth: async () => ({ status: 'ok', product: 'deskfolk' }),

  async getReadiness(app, _request, http) {
    const isReady = await checkReadiness(app);
    if (!isReady) http.status(503);
    return { isReady };
  },
};
