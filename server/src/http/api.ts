import {
  LIMITS,
  type Problem,
  type RouteDefinition,
  type RouteName,
  routes,
} from '@deskfolk/contract';
import { OpenAPIHono } from '@hono/zod-openapi';
import { noop, once } from 'es-toolkit';
import { bodyLimit } from 'hono/body-limit';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import packageJson from '../../package.json';
import type { AppContext } from '../lib/context';
import { AppError, convertToProblem } from '../lib/errors';
import { allHandlers } from './all-handlers';
import type { HttpEnvironment } from './handlers';
import { describeRoute } from './openapi';
import { dispatchRoute, type UntypedHandler } from './route-dispatch';

/** OAuth clients read `error` and ignore the status, so every failure of `/auth` must carry it. */
function addOAuthFields(problem: Problem): Problem {
  const error = problem.code === 'invalid_input' ? 'invalid_request' : problem.code;
  return { ...problem, error, error_description: problem.detail };
}

const limitBodySize = bodyLimit({
  maxSize: LIMITS.requestBodyBytes,
  onError(http) {
    // An unread body would stall the next request on the same keep-alive connection.
    http.req.raw.body?.pipeTo(new WritableStream()).catch(noop);
    throw new AppError(
      'payload_too_large',
      `The request body exceeds ${LIMITS.requestBodyBytes} bytes.`,
    );
  },
});

export function createApi(app: AppContext) {
  const api = new OpenAPIHono<HttpEnvironment>();

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: RouteDefinition = routes[name];
    // `Handlers` has already checked each handler against its route.
    const handler = allHandlers[name] as UntypedHandler;
    api.openAPIRegistry.registerPath(describeRoute(name, route));
    if (route.body && route.bodyFormat !== 'multipart') {
      api.on(route.method, route.path, limitBodySize);
    }
    api.on(route.method, route.path, async (http) => {
      http.header('Cache-Control', 'no-store');
      http.status(route.status ?? 200);
      const response = await dispatchRoute(app, route, handler, http);
      // `newResponse` adds the headers that middleware has set, such as X-Request-Id.
      if (response instanceof Response) return http.newResponse(response.body, response);
      return route.status === 204 ? http.body(null) : http.json(response);
    });
  }

  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  const getDocument = once(() =>
    api.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Deskfolk', version: packageJson.version },
      servers: [{ url: `${app.settings.PUBLIC_URL}/api` }],
    }),
  );
  api.get('/openapi.json', (http) => http.json(getDocument()));

  api.all('*', (http) => {
    throw new AppError('not_found', `No route matches this ${http.req.method} request.`);
  });

  api.onError((error, http) => {
    const problem = convertToProblem(error, app.logger.child({ requestId: http.get('requestId') }));
    const body = http.req.path.startsWith('/api/auth/') ? addOAuthFields(problem) : problem;
    return http.json(body, problem.status as ContentfulStatusCode, {
      'Content-Type': 'application/problem+json',
    });
  });

  return api;
}
