import { SECOND_MS } from '@deskfolk/contract';
import { Hono } from 'hono';
import { requestId } from 'hono/request-id';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { existsSync } from 'node:fs';
import type { AppContext } from '../lib/context';
import { WEB_BUILD_DIRECTORY } from '../lib/paths';
import { createApi } from './api';
import type { HttpEnvironment } from './handlers';
import type { RequestHistogram } from './metrics';
import { createWebApp } from './web-app';

export function createHttpApp(app: AppContext, requestHistogram: RequestHistogram) {
  const httpApp = new Hono<HttpEnvironment>();
  httpApp.use(requestId());

  httpApp.use('/api/*', secureHeaders(), async (http, next) => {
    const startTime = performance.now();
    await next();
    // The route pattern is logged because a URL can hold a search text or a token.
    const request = { method: http.req.method, route: routePath(http), status: http.res.status };
    const durationMs = performance.now() - startTime;
    requestHistogram.observe(request, durationMs / SECOND_MS);
    app.logger.info(
      { requestId: http.get('requestId'), ...request, durationMs: Math.round(durationMs) },
      'Request finished',
    );
  });
  httpApp.route('/api', createApi(app));

  if (existsSync(WEB_BUILD_DIRECTORY)) {
    httpApp.route('/', createWebApp(WEB_BUILD_DIRECTORY));
  }
  return httpApp;
}
