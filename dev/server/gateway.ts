import { getErrorMessage, StartupError } from '@deskfolk/server/lib/errors';
import { createProxyServer } from 'http-proxy-3';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { DEMO_CALENDAR, DEMO_CALENDAR_PATH } from './demo-calendar';

const API_PATH = /^\/(api|socket\.io)([/?]|$)/;

interface GatewayOptions {
  host: string;
  port: number;
  apiUrl: string;
  metroUrl: string;
}

/** Serves the API and Metro from one origin, which the browser's refresh cookie requires. */
export async function startGateway({
  host,
  port,
  apiUrl,
  metroUrl,
}: GatewayOptions): Promise<Server> {
  const proxy = createProxyServer();
  // A WebSocket reset by the client is emitted here, and would otherwise end the process.
  proxy.on('error', (_error, _request, connection) => connection?.destroy());
  const selectTarget = (request: IncomingMessage) => ({
    target: API_PATH.test(request.url ?? '') ? apiUrl : metroUrl,
  });

  const gateway = createServer((request, response) => {
    if (request.url === DEMO_CALENDAR_PATH) {
      response.writeHead(200, { 'Content-Type': 'text/calendar' }).end(DEMO_CALENDAR);
      return;
    }
    proxy.web(request, response, selectTarget(request), (error) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(502).end(`Upstream request failed: ${getErrorMessage(error)}`);
    });
  });
  gateway.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    proxy.ws(request, socket, head, selectTarget(request), () => socket.destroy());
  });

  await once(gateway.listen(port, host), 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen (${getErrorMessage(error)}). Set another PORT or HOST.`);
  });
  return gateway;
}
