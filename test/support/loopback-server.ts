import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** An HTTP server on 127.0.0.1 that records its requests and stops when the test ends. */
export async function startLoopbackServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function stopServer() {
    server.close();
    server.closeAllConnections();
  }
  onTestFinished(stopServer);
  const { port } = server.address();
  return { url: `http://127.0.0.1:${port}`, port, requests, stop: stopServer };
}
