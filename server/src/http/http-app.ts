import { Hono } from 'hono';
import { requestId } from 'hono/request-id';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import { existsSync } from 'node:fs';
import type { AppContext } from '../lib/context';
import { WEB_BUILD_DIRECTORY } from '../lib/paths';
import { createApi } from './api';
import type { HttpEnvironment } from './handlers';
import { createWebApp } from './web-app';

const addWebAppHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // The QR decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web and Tamagui insert their styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    frameSrc: ["'self'", 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

export function createHttpApp(app: AppContext) {
  const httpApp = new Hono<HttpEnvironment>();
  httpApp.use(requestId());

  httpApp.use('/api/*', secureHeaders(), async (http, next) => {
    const startTime = performance.now();
    await next();
    // The route pattern is logged because a URL can hold a search text or a token.
    const request = { method: http.req.method, route: routePath(http), status: http.res.status };
    const durationMs = Math.round(performance.now() - startTime);
    app.logger.info(
      { requestId: http.get('requestId'), ...request, durationMs },
      'Request finished',
    );
  });
  httpApp.route('/api', createApi(app));

  if (existsSync(WEB_BUILD_DIRECTORY)) {
    httpApp.use(addWebAppHeaders);
    httpApp.route('/', createWebApp(WEB_BUILD_DIRECTORY));
  }
  return httpApp;
}
